const FIGURE_AND_UNIT = /\d (s|min|h|\/?km|\/?mi|mph)\b|week \d+( of \d+)?/g;

/** Keeps each figure on one line with its unit, for text in a narrow row. */
export const unbroken = (text: string) =>
  text.replace(FIGURE_AND_UNIT, words => words.replaceAll(' ', '\u00a0'));
