import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import { calculatePousseMultiplier } from '@/domain/pousse';
import { type ContractRoundInput, hasPartnerStep, NO_BONUSES } from '@/domain/round';
import { DEFAULT_RULE_SET, type RuleSet } from '@/domain/rule-set';
import { calculateScoreBreakdown, type ContractScoringInput } from '@/domain/scoring';
import { describeBonuses, describeContract } from '@/i18n/descriptions';
import { formatScore } from '@/i18n/formatters';

/** How the sample differs from a plain 4-player Garde, so that it depends on one rule. */
export interface SampleScenario extends Partial<
  Pick<
    ContractRoundInput,
    'contract' | 'oudlers' | 'takerPoints' | 'petitAuBout' | 'poigneeAttack' | 'chelem'
  >
> {
  activePlayerCount?: 4 | 5;
  followsPassedRound?: boolean;
  hasMisere?: boolean;
}

const SAMPLE_PLAYER_IDS = ['taker', 'defender', 'secondDefender', 'thirdDefender', 'partner'];
const DISPLAYED_ROLES = ['taker', 'partner', 'defender'] as const;
const SAMPLE_MARGIN = 6;

function buildSampleRound(scenario: SampleScenario, rules: RuleSet): ContractScoringInput {
  const { activePlayerCount = 4, followsPassedRound, hasMisere, oudlers = 2, ...fields } = scenario;
  const dealtPlayerIds = SAMPLE_PLAYER_IDS.slice(
    0,
    Math.min(activePlayerCount, rules.maxDealtPlayerCount),
  );
  return {
    ...NO_BONUSES,
    kind: 'contract',
    contract: 'garde',
    dealtPlayerIds,
    takerId: 'taker',
    partnerId: hasPartnerStep({ dealtPlayerIds }) ? 'partner' : null,
    oudlers,
    takerPoints: DEFAULT_RULE_SET.thresholds[oudlers] + SAMPLE_MARGIN,
    miseres: hasMisere ? ['taker'] : [],
    pousseMultiplier: followsPassedRound
      ? calculatePousseMultiplier([{ kind: 'passed' }], 1, rules)
      : 1,
    ...fields,
  };
}

export function SampleRound({
  scenario,
  rules,
}: {
  scenario: SampleScenario;
  rules: RuleSet;
}): ReactElement {
  const { t } = useTranslation();
  const round = buildSampleRound(scenario, rules);
  const breakdown = calculateScoreBreakdown(round, rules);
  const description = compact([
    describeContract(t, round.contract, breakdown),
    scenario.oudlers !== undefined &&
      round.chelem === 'none' &&
      t('tarot.oudlerCount', { count: round.oudlers }),
    ...describeBonuses(t, round, rules, () => ({ name: t('tarot.taker') })),
    scenario.followsPassedRound && t('rules.sample.afterPassed'),
  ]).join(', ');
  return (
    <Box minHeight={52} flexDirection="row" alignItems="center" gap="m">
      <Box flex={1}>
        <Text variant="small" {...FITTED_TEXT_PROPS}>
          {t('rules.sample.title', { count: scenario.activePlayerCount ?? 4 })}
        </Text>
        <Text variant="sectionLabel" color="text" maxFontSizeMultiplier={1.4}>
          {description}
        </Text>
      </Box>
      {DISPLAYED_ROLES.map((role) => {
        const delta = breakdown.deltas[role];
        return (
          delta !== undefined && (
            <Box
              key={role}
              accessible
              role="group"
              aria-label={`${t(`tarot.${role}`)} ${formatScore(delta)}`}
              alignItems="center"
            >
              <Text variant="small" {...FITTED_TEXT_PROPS}>
                {t(`tarot.${role}`)}
              </Text>
              <ScoreText score={delta} />
            </Box>
          )
        );
      })}
    </Box>
  );
}
