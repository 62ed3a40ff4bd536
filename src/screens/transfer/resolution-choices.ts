import type { TFunction } from 'i18next';

import type { Choice } from '@/components/choice-list';
import { CONFLICT_RESOLUTIONS, type ConflictResolution } from '@/domain/game-import';

export function listResolutionChoices(
  t: TFunction,
  localDescription: string,
  incomingDescription: string,
): Choice<ConflictResolution>[] {
  const subtitles = {
    keepLocal: localDescription,
    replace: incomingDescription,
    keepBoth: t('transfer.preview.keepBothHint'),
  };
  return CONFLICT_RESOLUTIONS.map((value) => ({
    value,
    title: t(`transfer.preview.resolutions.${value}`),
    subtitle: subtitles[value],
  }));
}
