export const NO_BREAK_SPACE = '\u00A0';

/** Makes a short phrase move to the next line as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}
