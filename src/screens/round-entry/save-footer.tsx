import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { fitFontSize } from '@/components/font-fitting';
import { Footer } from '@/components/footer';
import { Box, FITTED_TEXT_PROPS, getFittedNameProps, Text } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import { useContentWidth } from '@/components/use-content-width';
import { useHasLargeText } from '@/components/use-has-large-text';
import { useAnnouncement } from '@/components/use-screen-reader';
import type { PlayerWithInitials } from '@/domain/player-initials';
import type { Result } from '@/domain/result';
import type { Deltas, RoundInput } from '@/domain/round';
import { type DisplayableError, getErrorMessage } from '@/i18n/error-message';
import { formatScore, NO_VALUE } from '@/i18n/formatters';
import { SPACING, type ThemeColor } from '@/theme/theme';

import type { RoundSubmission } from './use-round-submission';

export interface RoundPreview {
  round: RoundInput;
  deltas: Deltas;
  summary: string;
  summaryColor?: ThemeColor;
  hints?: string[];
}

function DeltaColumns({
  players,
  deltas,
}: {
  players: PlayerWithInitials[];
  deltas: Deltas;
}): ReactElement {
  const columnWidth = (useContentWidth() - 2 * SPACING.l) / players.length;
  const fontSize = fitFontSize(
    [0, ...Object.values(deltas)].map(formatScore),
    columnWidth - SPACING.xs,
    { min: 8, max: useHasLargeText() ? 26 : 19 },
  );
  return (
    <Box flexDirection="row">
      {players.map(({ id, name, shortName }) => {
        const delta = deltas[id];
        return (
          <Box
            key={id}
            accessible
            role="group"
            aria-label={delta === undefined ? name : `${name} ${formatScore(delta)}`}
            flex={1}
            minHeight={38}
            paddingHorizontal="xxs"
            alignItems="center"
          >
            <Text variant="small" {...getFittedNameProps(shortName)}>
              {shortName}
            </Text>
            {delta === undefined ? (
              <Text color="textMuted" {...FITTED_TEXT_PROPS}>
                {NO_VALUE}
              </Text>
            ) : (
              <ScoreText score={delta} fontSize={fontSize} allowFontScaling={false} />
            )}
          </Box>
        );
      })}
    </Box>
  );
}

interface SaveFooterProps {
  players: PlayerWithInitials[];
  /** A failure turns Save off and is shown in place of the summary. */
  preview: Result<RoundPreview, DisplayableError>;
  submission: RoundSubmission;
  /** Shown opposite the summary. */
  accessory?: ReactNode;
}

export function SaveFooter({
  players,
  preview,
  submission,
  accessory,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  const {
    round,
    deltas = {},
    summary,
    summaryColor = 'textMuted',
    hints = [],
  }: Partial<RoundPreview> = preview.ok
    ? preview.value
    : { summary: getErrorMessage(t, preview.error) };
  useAnnouncement(round ? [summary, ...hints].join('. ') : null);
  return (
    <Footer variant="raised">
      <Box>
        {/* Has room for a one-line hint, so that the keypad does not move between two digits. */}
        <Box minHeight={32} flexDirection="row" alignItems="center" gap="s">
          <Box flex={1}>
            <Text role="status" variant="label" color={summaryColor} maxFontSizeMultiplier={1.4}>
              {summary}
            </Text>
            {hints.map((hint) => (
              <Text key={hint} variant="small" color="highlightText" maxFontSizeMultiplier={1.4}>
                {hint}
              </Text>
            ))}
          </Box>
          {accessory}
        </Box>
        <DeltaColumns players={players} deltas={deltas} />
      </Box>
      <ErrorBanner error={submission.writeError} />
      <Button
        label={t('common.save')}
        isDisabled={!round}
        onPress={() => round && submission.saveRound(round)}
      />
    </Footer>
  );
}
