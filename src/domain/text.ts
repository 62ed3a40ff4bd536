/** Applies NFC, trims, and replaces each run of whitespace or control characters with one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Equal for texts that differ only by letter case. The round trip folds "ẞ", "ß" and "ς". */
export function getCaseInsensitiveKey(text: string): string {
  return normalizeText(text).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

/** Like `getCaseInsensitiveKey`, without diacritics: the query "leo" matches "Léo". */
export function getSearchKey(text: string): string {
  return getCaseInsensitiveKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Accepts a decimal point or comma, and a hyphen or a true minus. Never returns -0. */
export function parseDecimalText(text: string): number | null {
  const asciiText = text.trim().replace('−', '-').replace(',', '.');
  return /^[+-]?\d+(\.\d*)?$/.test(asciiText) ? Number(asciiText) || 0 : null;
}

const MAX_QUOTED_TEXT_LENGTH = 30;

/** Shortens text from a file, for quoting in an error message. */
export function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_QUOTED_TEXT_LENGTH
    ? `${codePoints.slice(0, MAX_QUOTED_TEXT_LENGTH).join('')}…`
    : text;
}
