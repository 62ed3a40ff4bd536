import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/card';
import { Box, TABULAR_STYLE, Text } from '@/components/primitives';
import type { GetPlayer } from '@/domain/player-lookup';
import type { RuleSet } from '@/domain/rule-set';
import { useFormatters } from '@/i18n/formatters';

import { type BreakdownLine, listBreakdownLines } from './breakdown-lines';
import type { ContractPreview } from './draft-preview';

function BreakdownRow({ label, value }: BreakdownLine): ReactElement {
  return (
    <Box accessible flexDirection="row" gap="m">
      <Box flex={1}>
        <Text color="textMuted" fontSize={15}>
          {label}
        </Text>
      </Box>
      <Text variant="label" fontSize={15} style={TABULAR_STYLE}>
        {value}
      </Text>
    </Box>
  );
}

interface BreakdownCardProps {
  preview: ContractPreview;
  rules: RuleSet;
  getPlayer: GetPlayer;
}

export function BreakdownCard({ preview, rules, getPlayer }: BreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { round, breakdown, pousseMultiplier } = preview;
  const isPaidByAttack = breakdown.signedScore < 0;
  const taker = getPlayer(round.takerId).name;
  return (
    <Card>
      {listBreakdownLines(t, formatters, preview, rules).map((line, index) => (
        <BreakdownRow key={index} {...line} />
      ))}
      <Divider />
      <Box accessible>
        <Box flexDirection="row" alignItems="center" gap="m">
          <Box flex={1}>
            <Text variant="bodyStrong">
              {t(
                isPaidByAttack
                  ? 'roundEntry.breakdown.defenderReceives'
                  : 'roundEntry.breakdown.defenderPays',
              )}
            </Text>
          </Box>
          <Text variant="title" color="highlightText">
            {Math.abs(breakdown.signedScore) * pousseMultiplier}
          </Text>
        </Box>
        <Text variant="caption">
          {round.partnerId
            ? t(`roundEntry.breakdown.${isPaidByAttack ? 'partnerPays' : 'partnerShares'}`, {
                taker,
                partner: getPlayer(round.partnerId).name,
              })
            : t(`roundEntry.breakdown.${isPaidByAttack ? 'takerPays' : 'takerShares'}`, {
                taker,
                shareCount: round.dealtPlayerIds.length - 1,
              })}
        </Text>
      </Box>
      {breakdown.scoredMiseres.map((playerId, index) => (
        <BreakdownRow
          key={index}
          label={t('roundEntry.breakdown.misere', { name: getPlayer(playerId).name })}
          value={formatters.formatNumber(rules.miseryValue * pousseMultiplier)}
        />
      ))}
    </Card>
  );
}
