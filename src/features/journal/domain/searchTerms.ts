export const MAX_SEARCH_LENGTH = 100;
const MAX_TERM_COUNT = 8;
/** Whitespace and punctuation, which includes every metacharacter of LIKE, GLOB and RegExp. */
const SEPARATOR_PATTERN = /[\s\0!-/:-@[-`{-~‘’“”]+/;
/** Latin-1 Supplement and Latin Extended-A. */
const ACCENTED_LETTERS = Array.from({ length: 0xc0 }, (_, index) =>
  String.fromCharCode(0xc0 + index),
);
const EXCERPT_CONTEXT_LENGTH = 30;

export interface SearchTerm {
  /** Lower case, with the accents of Latin letters removed. */
  foldedText: string;
  /** One character class per character, matching its cases and accents. Valid in GLOB and RegExp. */
  pattern: string;
}

function foldCharacter(character: string): string {
  const [baseLetter = ''] = character.normalize('NFD').toLowerCase();
  return /[a-z]/.test(baseLetter) ? baseLetter : character.toLowerCase();
}

function createCharacterClass(character: string): string {
  const folded = foldCharacter(character);
  const accented = ACCENTED_LETTERS.filter((letter) => foldCharacter(letter) === folded);
  const cases = [folded, folded.toUpperCase(), character.toLowerCase(), character.toUpperCase()];
  // The upper case of `ß` is two characters, which a class cannot match.
  const variants = new Set([character, ...cases.filter((text) => text.length === 1), ...accented]);
  return `[${[...variants].join('')}]`;
}

/** Returns the longest term first, since it is usually the most selective. */
export function parseSearchTerms(text: string): SearchTerm[] {
  return [...new Set(text.normalize('NFC').split(SEPARATOR_PATTERN))]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_TERM_COUNT)
    .map((word) => ({
      foldedText: [...word].map(foldCharacter).join(''),
      pattern: [...word].map(createCharacterClass).join(''),
    }));
}

/** Splits `text` so that the elements at odd indexes are matches. `terms` must not be empty. */
export function splitAtMatches(text: string, terms: SearchTerm[]): string[] {
  return text.split(new RegExp(`(${terms.map(({ pattern }) => pattern).join('|')})`, 'u'));
}

/** `text` on one line, starting at a word shortly before its first match. */
export function createExcerpt(text: string, terms: SearchTerm[]): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const [prefix = ''] = splitAtMatches(line, terms);
  if (prefix === line || prefix.length <= EXCERPT_CONTEXT_LENGTH) return line;
  const spaceIndex = prefix.indexOf(' ', prefix.length - EXCERPT_CONTEXT_LENGTH);
  return `…${line.slice(spaceIndex === -1 ? prefix.length : spaceIndex + 1)}`;
}
