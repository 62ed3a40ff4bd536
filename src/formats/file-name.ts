import { formatISO } from 'date-fns/formatISO';
import { compact } from 'es-toolkit/array';

import { getSearchKey } from '@/domain/text';

/** For example `tarot-2027-01-09-chez-leo.csv`. Only ASCII letters and digits of `title` remain. */
export function createFileName(
  { createdAt, title }: { createdAt: number; title: string | null },
  extension: string,
): string {
  const titleWords = getSearchKey(title ?? '').split(/[^a-z0-9]+/);
  return `${compact(['tarot', formatISO(createdAt, { representation: 'date' }), ...titleWords]).join('-')}.${extension}`;
}
