import anyAscii from 'any-ascii';

const PLAIN = /^[ -~]*$/;

/**
 * Text as lower-case ASCII words, so that case, accents, script and punctuation stop mattering.
 * Symbols go before transliteration, which would spell an emoji out as a word.
 */
export function foldedWords(text: string): string[] {
  const ascii = PLAIN.test(text)
    ? text
    : anyAscii(
        text
          .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
          .normalize('NFKC')
          .toLowerCase(),
      );
  return ascii.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** What names are indexed by. It has no word breaks, so `N.Y.C.` and `winstonsalem` match. */
export const nameKey = (text: string): string => foldedWords(text).join('');
