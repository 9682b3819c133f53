import { parseNumber } from './parseNumber';

const US = { decimalSeparator: '.' };
const GERMANY = { decimalSeparator: ',' };

describe.each([US, GERMANY])('with the decimal separator $decimalSeparator', (region) => {
  test.each([
    ['1,51', 1.51],
    ['1.51', 1.51],
    [' 1.51 ', 1.51],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['2.', 2],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text, region)).toBe(expected);
  });

  test.each(['1,5,1', '-3', '1e3', 'abc', '', '.', '1/0', '1 2', '1,200,5'])(
    'rejects %j',
    (text) => {
      expect(parseNumber(text, region)).toBeNull();
    },
  );

  test.each(['2,000', '2.000', '2 000'])('parses %j in an integer field as 2000', (text) => {
    expect(parseNumber(text, { ...region, isInteger: true })).toBe(2000);
  });
});

test('parses 1,200 as grouped in a US region', () => {
  expect(parseNumber('1,200', US)).toBe(1200);
});

test('parses 1,200 as a decimal in a German region', () => {
  expect(parseNumber('1,200', GERMANY)).toBe(1.2);
});
