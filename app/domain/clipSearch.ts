const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Returns the form in which a transcript and a query are compared. It ignores case, character
 * width, Latin accents and spaces, which recognizers insert unpredictably in Japanese and Chinese.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .replace(COMBINING_ACCENTS, '')
      // Recomposes Hangul syllables and voiced kana.
      .normalize('NFC')
      // Upper case also maps ß to SS.
      .toUpperCase()
      .replace(/[‘’]/g, "'")
      .replace(/\s/g, '')
  );
}
