import { formatCount, formatNumber } from './formatNumber';

/** For fields that take pasted text, which the `maxLength` prop would truncate without a message. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = text.trim().length - maxLength;
  if (excessLength <= 0) return undefined;
  return `${formatCount(excessLength, 'character')} over the limit of ${formatNumber(maxLength)}`;
}
