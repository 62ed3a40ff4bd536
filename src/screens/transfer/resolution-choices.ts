import type { TFunction } from 'i18next';

import type { Choice } from '@/components/choice-list';
import type { Game } from '@/domain/game';
import { CONFLICT_RESOLUTIONS, type ConflictResolution } from '@/domain/game-import';
import { describeRoundCount } from '@/i18n/descriptions';

export function listResolutionChoices(
  t: TFunction,
  localGame: Game,
  incomingGame: Game,
): Choice<ConflictResolution>[] {
  const subtitles = {
    keepLocal: describeRoundCount(t, localGame),
    replace: describeRoundCount(t, incomingGame),
    keepBoth: t('transfer.preview.keepBothHint'),
  };
  return CONFLICT_RESOLUTIONS.map((value) => ({
    value,
    title: t(`transfer.preview.resolutions.${value}`),
    subtitle: subtitles[value],
  }));
}
