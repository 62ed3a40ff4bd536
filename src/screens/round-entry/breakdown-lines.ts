import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import type { RuleSet } from '@/domain/rule-set';
import { describeContract } from '@/i18n/descriptions';
import { formatScore, type Formatters } from '@/i18n/formatters';

import type { ContractPreview } from './draft-preview';

export interface BreakdownLine {
  label: string;
  value?: string;
}

/** The steps from the card points to what each defender pays. */
export function listBreakdownLines(
  t: TFunction,
  { formatNumber }: Formatters,
  { round, breakdown, pousseMultiplier }: ContractPreview,
  rules: RuleSet,
): BreakdownLine[] {
  const { announcedMargin, roundedMargin } = breakdown;
  const isMultiplied = rules.scoringMethod === 'multiplier';
  const multiplication = isMultiplied ? ` × ${formatNumber(breakdown.multiplier)}` : '';
  const addition = `${formatNumber(breakdown.base)} + ${roundedMargin}`;
  const createFormulaLine = (label: string, formula: string, score: number): BreakdownLine => ({
    label: t('roundEntry.breakdown.line', { label, formula: formula + multiplication }),
    value: formatScore(score),
  });
  return compact([
    {
      label: t('roundEntry.breakdown.points', {
        points: formatNumber(round.takerPoints),
        threshold: rules.thresholds[round.oudlers],
      }),
    },
    !Number.isInteger(breakdown.pointMargin) && { label: t('roundEntry.breakdown.halfPoint') },
    roundedMargin !== announcedMargin && {
      label: t('roundEntry.breakdown.rounding', { announcedMargin, roundedMargin }),
    },
    createFormulaLine(
      describeContract(t, round.contract, breakdown),
      isMultiplied ? `(${addition})` : addition,
      breakdown.contractScore,
    ),
    round.petitAuBout !== 'none' &&
      createFormulaLine(
        t(`roundEntry.breakdown.petit.${round.petitAuBout}`),
        formatNumber(rules.petitBonus),
        breakdown.petitScore,
      ),
    ...breakdown.poigneeScores.map(({ poignee, score }) => ({
      label: t(`tarot.poigneeNames.${poignee}`),
      value: formatScore(score),
    })),
    round.chelem !== 'none' && {
      label: t(`tarot.chelemNames.${round.chelem}`),
      value: formatScore(breakdown.chelemScore),
    },
    pousseMultiplier > 1 && {
      label: t('roundEntry.breakdown.pousse'),
      value: `×${pousseMultiplier}`,
    },
  ]);
}
