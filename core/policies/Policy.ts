/** A plain page, shown in the app and served on the web for the stores. */
export interface Policy {
  title: string;
  summary: string;
  sections: {heading: string; points: string[]}[];
}
