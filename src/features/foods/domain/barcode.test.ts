import {
  expandUpcE,
  formatBarcode,
  parseScannedBarcode,
  parseTypedBarcode,
  toBarcodeKey,
} from './barcode';

test.each(['042563008123', '0042563008123', '00042563008123'])('pads %s to one key', (code) => {
  expect(toBarcodeKey(code)).toBe('00042563008123');
});

test.each([
  ['04963406', '049000006346'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expands UPC-E %s to %s', (code, expected) => {
  expect(expandUpcE(code)).toBe(expected);
});

test('expands eight digits that the scanner reports as UPC-E', () => {
  expect(parseScannedBarcode({ type: 'upc_e', data: '04963406' })).toBe('00049000006346');
});

test('does not expand eight digits that the scanner reports as EAN-8', () => {
  expect(parseScannedBarcode({ type: 'ean8', data: '01234565' })).toBe('00000001234565');
});

test('does not expand a UPC-E code that the scanner has expanded', () => {
  expect(parseScannedBarcode({ type: 'upc_e', data: '0049000006346' })).toBe('00049000006346');
});

test('expands typed digits that are valid only as UPC-E', () => {
  expect(parseTypedBarcode('0 496340 6')).toBe('00049000006346');
});

test('accepts a wrong check digit', () => {
  expect(parseTypedBarcode('7310865001234')).toBe('07310865001234');
});

test.each(['', '1234567', '12345678901', '123456789012345', '7.31087E+12'])(
  'rejects "%s"',
  (text) => {
    expect(parseTypedBarcode(text)).toBeNull();
  },
);

test.each([
  ['07310865001238', '7310865001238'],
  ['00042563008123', '042563008123'],
  ['00000020000035', '20000035'],
])('displays %s as %s', (key, expected) => {
  expect(formatBarcode(key)).toBe(expected);
});
