import type { TFunction } from 'i18next';

import type { Choice } from '@/components/choice-list';
import type { Game } from '@/domain/game';
import { CONFLICT_RESOLUTIONS, type ConflictResolution } from '@/domain/game-import';

export function listResolutionChoices(
  t: TFunction,
  localGame: Game,
  incomingGame: Game,
): Choice<ConflictResolution>[] {
  const subtitles = {
    keepLocal: t('common.roundCount', { count: localGame.rounds.length }),
    replace: t('common.roundCount', { count: incomingGame.rounds.length }),
    keepBoth: t('transfer.preview.keepBothHint'),
  };
  return CONFLICT_RESOLUTIONS.map((value) => ({
    value,
    title: t(`transfer.preview.resolutions.${value}`),
    subtitle: subtitles[value],
  }));
}
