export const MAX_SEARCH_LENGTH = 100;
const MAX_TERM_COUNT = 8;
/** Whitespace and punctuation, which includes every RegExp metacharacter. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~‘’“”]+/;
/** The inclusive code point ranges of accented Latin letters. */
const ACCENTED_RANGES = [
  [0xc0, 0x24f],
  [0x1e00, 0x1eff],
] as const;
const EXCERPT_CONTEXT_LENGTH = 30;

/** Matches one word of the search text, ignoring case and the accents of Latin letters. */
export type SearchTerm = RegExp;

function getBaseLetter(character: string): string {
  const [baseLetter = ''] = character.normalize('NFD').toLowerCase();
  return baseLetter;
}

function groupAccentedLetters(): Map<string, string> {
  const lettersByBase = new Map<string, string>();
  for (const [first, last] of ACCENTED_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint++) {
      const letter = String.fromCodePoint(codePoint);
      const baseLetter = getBaseLetter(letter);
      lettersByBase.set(baseLetter, (lettersByBase.get(baseLetter) ?? baseLetter) + letter);
    }
  }
  return lettersByBase;
}

let accentedLettersByBase: Map<string, string> | undefined;

function createCharacterClass(character: string): string {
  accentedLettersByBase ??= groupAccentedLetters();
  return `[${accentedLettersByBase.get(getBaseLetter(character)) ?? character}]`;
}

/** Returns the longest term first, so that highlighting prefers the longest match. */
export function parseSearchTerms(text: string): SearchTerm[] {
  return [...new Set(text.normalize('NFC').split(SEPARATOR_PATTERN))]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_TERM_COUNT)
    .map((word) => new RegExp([...word].map(createCharacterClass).join(''), 'iu'));
}

/** Splits `text` so that the elements at odd indexes are matches. `terms` must not be empty. */
export function splitAtMatches(text: string, terms: SearchTerm[]): string[] {
  return text.split(new RegExp(`(${terms.map((term) => term.source).join('|')})`, 'iu'));
}

/** `text` on one line, starting at a word shortly before its first match. */
export function createExcerpt(text: string, terms: SearchTerm[]): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const [prefix = ''] = splitAtMatches(line, terms);
  if (prefix === line || prefix.length <= EXCERPT_CONTEXT_LENGTH) return line;
  const spaceIndex = prefix.indexOf(' ', prefix.length - EXCERPT_CONTEXT_LENGTH);
  return `…${line.slice(spaceIndex === -1 ? prefix.length : spaceIndex + 1)}`;
}
