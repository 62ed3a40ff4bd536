import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { Section } from '@/components/section';
import type { GamePairing } from '@/domain/game-comparison';
import { getRoundNumber } from '@/domain/round-numbering';
import { describeRoundCount } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';
import type { RestoreChoices } from '@/state/restore';

import { listResolutionChoices } from './resolution-choices';

interface RestoreConflictsProps {
  pairings: GamePairing[];
  resolutions: RestoreChoices['resolutions'];
  onChange: (resolutions: RestoreChoices['resolutions']) => void;
}

export function RestoreConflicts({
  pairings,
  resolutions,
  onChange,
}: RestoreConflictsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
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
            choices={listResolutionChoices(t, localGame, incomingGame)}
            value={resolutions[incomingGame.id] ?? 'keepLocal'}
            onChange={(resolution) => onChange({ ...resolutions, [incomingGame.id]: resolution })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
