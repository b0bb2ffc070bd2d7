const NO_BREAK_SPACE = '\u00a0';

export const preventLineBreak = (text: string): string =>
  text.replace(/ /g, NO_BREAK_SPACE);
