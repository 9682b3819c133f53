/** Shortens `text` to at most `maxLength` UTF-16 code units, at a word boundary if it has one. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength);
  return text
    .slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : maxLength)
    .replace(/[\s,;:(\uD800-\uDBFF-]+$/, '');
}
