import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ChoiceList } from '@/components/choice-list';
import { Section } from '@/components/section';
import type { GameMatch } from '@/domain/game-comparison';
import type { ConflictResolution } from '@/domain/game-import';
import { countPlayedRounds, getRoundNumber } from '@/domain/round-numbering';
import { describeRoundCount } from '@/i18n/descriptions';
import type { ImportPlan } from '@/state/game-import';

import { TotalsComparison } from '../shared/totals-comparison';
import { listResolutionChoices } from './resolution-choices';

interface MatchNoticeProps {
  plan: ImportPlan;
  match: GameMatch;
  resolution: ConflictResolution;
  onChangeResolution: (resolution: ConflictResolution) => void;
}

/** Says how the incoming game relates to its local copy, and asks what to do if they differ. */
export function MatchNotice({
  plan: { game, profiles },
  match,
  resolution,
  onChangeResolution,
}: MatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (match.relation !== 'different') {
    return (
      <Banner
        tone="accent"
        message={t(`transfer.preview.${match.relation}`, {
          count: countPlayedRounds(game.rounds.slice(match.commonRoundCount)),
        })}
      />
    );
  }
  return (
    <>
      <Banner
        message={t('transfer.preview.different', {
          roundNumber: getRoundNumber(game.rounds, match.commonRoundCount),
        })}
      />
      <ChoiceList
        choices={listResolutionChoices(
          t,
          describeRoundCount(t, match.localGame),
          describeRoundCount(t, game),
        )}
        value={resolution}
        onChange={onChangeResolution}
      />
      <Section title={t('transfer.preview.comparison')}>
        <TotalsComparison
          gameBefore={match.localGame}
          gameAfter={game}
          newProfiles={profiles.newProfiles}
        />
      </Section>
    </>
  );
}
