import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, Text } from '@/components/primitives';
import { type Tone, TONE_COLORS } from '@/components/tone';
import type { Round } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';
import { findContractOutcome } from '@/domain/scoring';
import { describeMargin } from '@/i18n/descriptions';

import type { ScoreboardLayout } from './scoreboard-layout';

interface LabelContent {
  title: string;
  abbreviation: string;
  tone: Tone;
  margin?: string;
}

function getLabelContent(t: TFunction, round: Round, rules: RuleSet): LabelContent {
  if (round.kind === 'passed') {
    return { title: t('scoreboard.passedShort'), abbreviation: '–', tone: 'neutral' };
  }
  if (round.kind === 'penalty') {
    return { title: t('tarot.penalty'), abbreviation: '!', tone: 'highlight' };
  }
  if (round.contract === null) {
    return { title: t('tarot.importedRound'), abbreviation: '↓', tone: 'neutral' };
  }
  const names = {
    title: t(`tarot.contracts.${round.contract}`),
    abbreviation: t(`tarot.contractAbbreviations.${round.contract}`),
  };
  const outcome = findContractOutcome(round, rules);
  return outcome
    ? {
        ...names,
        tone: outcome.isWon ? 'positive' : 'negative',
        margin: describeMargin(t, outcome),
      }
    : { ...names, tone: 'neutral' };
}

interface RoundLabelProps {
  round: Round;
  roundNumber: number;
  rules: RuleSet;
  hasBonus: boolean;
  layout: ScoreboardLayout;
}

export function RoundLabel({
  round,
  roundNumber,
  rules,
  hasBonus,
  layout,
}: RoundLabelProps): ReactElement {
  const { t } = useTranslation();
  const { labelStyle, labelWidth, textScale } = layout;
  const { title, abbreviation, tone, margin } = getLabelContent(t, round, rules);
  const { background, foreground } = TONE_COLORS[tone];
  const isStacked = labelStyle === 'stacked';
  const textProps = { allowFontScaling: false, numberOfLines: 1 };
  const bonusMark = hasBonus && (
    <Text color="cardTrim" fontSize={10 * textScale} allowFontScaling={false}>
      ★
    </Text>
  );
  return (
    <Box width={labelWidth} flexDirection={isStacked ? 'column' : 'row'} alignItems="center">
      <Box
        minWidth={27 * textScale}
        flexDirection={isStacked ? 'row' : 'column'}
        alignItems="center"
        justifyContent="center"
        columnGap="xxs"
      >
        <Text variant="small" fontSize={(roundNumber < 1000 ? 11 : 9) * textScale} {...textProps}>
          {round.kind !== 'penalty' && roundNumber}
        </Text>
        {round.pousseMultiplier > 1 && (
          <Text
            variant="smallStrong"
            color="highlightText"
            fontSize={10 * textScale}
            {...textProps}
          >
            ×{round.pousseMultiplier}
          </Text>
        )}
      </Box>
      {labelStyle === 'full' ? (
        <Box flex={1}>
          <Text variant="label" fontSize={12.5 * textScale} {...textProps}>
            {title}
          </Text>
          {margin !== undefined && (
            <Text variant="small" color={foreground} fontSize={11 * textScale} {...textProps}>
              {margin} {bonusMark}
            </Text>
          )}
        </Box>
      ) : (
        <Box
          minWidth={20 * textScale}
          alignItems="center"
          paddingHorizontal="xs"
          paddingVertical="xxs"
          borderRadius="badge"
          backgroundColor={background}
        >
          <Text variant="smallStrong" color={foreground} fontSize={11 * textScale} {...textProps}>
            {abbreviation}
          </Text>
          {hasBonus && (
            <Box aria-hidden position="absolute" top={-4 * textScale} right={-3 * textScale}>
              {bonusMark}
            </Box>
          )}
        </Box>
      )}
    </Box>
  );
}
