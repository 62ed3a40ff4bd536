import { getLabels } from './screen-queries';

/** The live preview of Round entry, such as "Hugo −50". Empty while the round is incomplete. */
export function getPreviewLabels() {
  return getLabels(/^[^\s,]+ ([+−]\d+|0)$/);
}
