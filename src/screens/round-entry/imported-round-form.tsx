import { isEqual } from 'es-toolkit/predicate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { RowGroup } from '@/components/card';
import { FormContent } from '@/components/form-content';
import { NumberRow } from '@/components/number-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Section } from '@/components/section';
import { getRoundRules } from '@/domain/game';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportedRoundInput, RoundMetadata } from '@/domain/round';
import { importedDeltaSchema } from '@/domain/round-validation';
import { sumDeltas } from '@/domain/scoring';
import { describeRound } from '@/i18n/descriptions';
import type { DisplayableError } from '@/i18n/error-message';
import { formatScore } from '@/i18n/formatters';

import type { RoundEntry } from './round-entry';
import { RoundMenuButton } from './round-menu-button';
import { type RoundPreview, SaveFooter } from './save-footer';
import { useRoundSubmission } from './use-round-submission';

interface ImportedRoundFormProps {
  entry: RoundEntry;
  round: ImportedRoundInput & RoundMetadata;
}

export function ImportedRoundForm({ entry, round }: ImportedRoundFormProps): ReactElement {
  const { t } = useTranslation();
  const [deltas, setDeltas] = useState(round.deltas);
  const submission = useRoundSubmission(entry, !isEqual(deltas, round.deltas));
  const players = round.dealtPlayerIds.map(entry.getPlayer);

  const previewDeltas = (): Result<RoundPreview, DisplayableError> => {
    if (!Object.values(deltas).every((delta) => importedDeltaSchema.allows(delta))) {
      return createFailure({ kind: 'invalidDelta' });
    }
    const deltaSum = sumDeltas(deltas);
    return deltaSum === 0
      ? createSuccess({
          round: { ...round, deltas },
          deltas,
          summary: t('roundEntry.imported.summary'),
        })
      : createFailure({ kind: 'unbalancedDeltas', sum: formatScore(deltaSum) });
  };

  return (
    <Screen variant="modal">
      <ScreenHeader
        title={t('common.roundNumber', { roundNumber: entry.roundNumber })}
        navigationKind="close"
      >
        <RoundMenuButton entry={entry} onDeleteRound={submission.deleteRound} />
      </ScreenHeader>
      <FormContent
        footer={<SaveFooter players={players} preview={previewDeltas()} submission={submission} />}
      >
        <Banner message={t('roundEntry.imported.notice')} />
        <Section title={describeRound(t, round, getRoundRules(entry.game, round), entry.getPlayer)}>
          <RowGroup>
            {players.map((player) => (
              <NumberRow
                key={player.id}
                title={player.name}
                leading={<Avatar player={player} />}
                defaultValue={round.deltas[player.id] ?? 0}
                allowsNegative
                errorMessage={
                  importedDeltaSchema.allows(deltas[player.id]) ? null : t('errors.invalidDelta')
                }
                onChange={(delta) => setDeltas({ ...deltas, [player.id]: delta })}
              />
            ))}
          </RowGroup>
        </Section>
      </FormContent>
      {submission.discardSheet}
    </Screen>
  );
}
