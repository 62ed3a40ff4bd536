import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { Section } from '@/components/section';
import type { Game } from '@/domain/game';
import { calculateTotals } from '@/domain/ranking';
import { getRoundNumber } from '@/domain/round-numbering';
import { describeRoundCount } from '@/i18n/descriptions';
import { formatScore, useFormatters } from '@/i18n/formatters';
import type { RestoreChoices, RestorePlan } from '@/state/restore';

import { useProfileById } from '../shared/use-profile-by-id';
import { listResolutionChoices } from './resolution-choices';

interface RestoreConflictsProps {
  plan: RestorePlan;
  resolutions: RestoreChoices['resolutions'];
  onChange: (resolutions: RestoreChoices['resolutions']) => void;
}

export function RestoreConflicts({
  plan: { pairings, newProfiles },
  resolutions,
  onChange,
}: RestoreConflictsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const profileById = useProfileById(newProfiles);
  const describeVersion = (game: Game): string => {
    const totals = calculateTotals(game).map(
      ({ playerId, total }) => `${profileById[playerId]?.name}\u00A0${formatScore(total)}`,
    );
    return `${describeRoundCount(t, game)} · ${totals.join(', ')}`;
  };
  const conflicts = pairings.flatMap(({ incomingGame, match }) =>
    match?.relation === 'different' ? [{ incomingGame, ...match }] : [],
  );
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Section title={t('transfer.restore.conflicts')}>
      <RowGroup>
        {conflicts.map(({ incomingGame, localGame, commonRoundCount }) => (
          <ChoiceRow
            key={incomingGame.id}
            title={formatGameName(localGame)}
            subtitle={t('transfer.restore.conflict', {
              localRounds: describeRoundCount(t, localGame),
              incomingRounds: describeRoundCount(t, incomingGame),
              roundNumber: getRoundNumber(localGame.rounds, commonRoundCount),
            })}
            valueColor="accent"
            choices={listResolutionChoices(
              t,
              describeVersion(localGame),
              describeVersion(incomingGame),
            )}
            value={resolutions[incomingGame.id] ?? 'keepLocal'}
            onChange={(resolution) => onChange({ ...resolutions, [incomingGame.id]: resolution })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
