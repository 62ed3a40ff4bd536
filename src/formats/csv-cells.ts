import { getSearchKey, parseDecimalText } from '@/domain/text';

export const CSV_DETAIL_COLUMNS = [
  'round',
  'dealer',
  'taker',
  'contract',
  'partner',
  'oudlers',
  'points',
] as const;
export type CsvDetailColumn = (typeof CSV_DETAIL_COLUMNS)[number];

/** Text that a spreadsheet would evaluate as a formula, or convert to a number, date or boolean. */
const EVALUATED_TEXT_PATTERN = /^([=+\-@]|\d[\d .,:/%e-]*$|(true|false|vrai|faux)$)/i;
const ANNOTATION_HEADER_PATTERN =
  /^(total|sum|somme|date|notes?|comments?|commentaires?|remarques?)$/;
const THOUSANDS_SPACE_PATTERN = /(\d)\s(?=\d{3})/g;
/** "1,248" is 1248 in English and 1.248 in French. */
const AMBIGUOUS_NUMBER_PATTERN = /[.,]\d{3}$/;

/** A lone dash or slash marks a player who was not dealt in. */
export function isBlankCell(cell: string): boolean {
  return /^[-–—/]?$/.test(cell);
}

export function isAnnotationHeader(cell: string): boolean {
  return ANNOTATION_HEADER_PATTERN.test(getSearchKey(cell));
}

/** Ignores leading apostrophes, so that escaping is reversible. */
function needsEscaping(name: string): boolean {
  const text = name.replace(/^'+/, '');
  return EVALUATED_TEXT_PATTERN.test(text) || isBlankCell(text) || isAnnotationHeader(text);
}

/** Prefixes an apostrophe to a name that a spreadsheet or the CSV reader would misinterpret. */
export function escapeCsvName(name: string): string {
  return needsEscaping(name) ? `'${name}` : name;
}

export function unescapeCsvName(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell) ? cell.slice(1) : cell;
}

export function parseNumberCell(cell: string): number | null {
  return AMBIGUOUS_NUMBER_PATTERN.test(cell)
    ? null
    : parseDecimalText(cell.replace(THOUSANDS_SPACE_PATTERN, '$1'));
}
