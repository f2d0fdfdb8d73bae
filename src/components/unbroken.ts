const FIGURE_AND_UNIT = /(\d) (s|min|h|\/?km|\/?mi|mph)\b/g;

/** Keeps each figure on one line with its unit, for text in a narrow row. */
export const unbroken = (text: string) =>
  text.replace(FIGURE_AND_UNIT, '$1\u00a0$2');
