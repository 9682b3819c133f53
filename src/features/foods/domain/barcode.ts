const KEY_LENGTH = 14;
const BARCODE_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Returns the 12-digit UPC-A form of an 8-digit UPC-E code. */
export function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${code.slice(0, 5)}00000${code.charAt(5)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

function hasValidCheckDigit(code: string): boolean {
  const weightedSum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Pads a code of 8, 12, 13 or 14 digits to the 14-digit key. The check digit is not verified. */
export function toBarcodeKey(code: string): string | null {
  return BARCODE_PATTERN.test(code) ? code.padStart(KEY_LENGTH, '0') : null;
}

/** EAN-8 and UPC-E have the same length, so only the scanner's `type` tells them apart. */
export function parseScannedBarcode({ type, data }: { type: string; data: string }): string | null {
  return toBarcodeKey(type === 'upc_e' && UPC_E_PATTERN.test(data) ? expandUpcE(data) : data);
}

/** Eight digits are read as UPC-E only if their check digit is valid for UPC-E and not for EAN-8. */
export function parseTypedBarcode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '');
  const isUpcE =
    UPC_E_PATTERN.test(code) && !hasValidCheckDigit(code) && hasValidCheckDigit(expandUpcE(code));
  return toBarcodeKey(isUpcE ? expandUpcE(code) : code);
}

/** The key without its padding, at the shortest standard length. */
export function formatBarcode(key: string): string {
  return key.replace(/^(?:0{6}|0{1,2})/, '');
}
