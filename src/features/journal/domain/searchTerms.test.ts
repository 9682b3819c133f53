import { createExcerpt, parseSearchTerms, splitAtMatches } from './searchTerms';

test('matches are at odd indexes and keep their case and accents', () => {
  expect(splitAtMatches('A Crème tart', parseSearchTerms('creme'))).toEqual([
    'A ',
    'Crème',
    ' tart',
  ]);
});

test('an excerpt starts at a word shortly before a late match', () => {
  const text = 'The morning was long and full of meetings, and then\nI finally had soup.';

  expect(createExcerpt(text, parseSearchTerms('soup'))).toBe('…and then I finally had soup.');
});

test('an excerpt without a match is the whole text', () => {
  const text = 'The morning was long and full of meetings.';

  expect(createExcerpt(text, parseSearchTerms('calm'))).toBe(text);
});
