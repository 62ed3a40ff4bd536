import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';

import { Avatar } from '@/components/avatar';
import { Box, Text } from '@/components/primitives';
import { TitleBlock } from '@/components/title-block';
import { useContentWidth } from '@/components/use-content-width';
import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { describeGameSize } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';
import { SPACING } from '@/theme/theme';

const MAX_CODE_SIZE = 440;
const MAX_AVATAR_COUNT = 10;
/** About four modules of the smallest code that a game produces. */
const QUIET_ZONE_RATIO = 0.07;

interface GameCodeCardProps {
  game: Game;
  code: string;
  instruction: string;
  hasAvatarRow: boolean;
  getPlayer: GetPlayer;
}

export function GameCodeCard({
  game,
  code,
  instruction,
  hasAvatarRow,
  getPlayer,
}: GameCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const size = Math.min(useContentWidth() - 2 * SPACING.l, MAX_CODE_SIZE);
  return (
    <Box alignItems="center" gap="s" paddingBottom="s">
      <TitleBlock title={formatGameName(game)} subtitle={describeGameSize(t, game)} />
      {hasAvatarRow && (
        <Box flexDirection="row" marginBottom="xs">
          {game.seats.slice(0, MAX_AVATAR_COUNT).map(({ playerId }) => (
            <Box key={playerId} style={{ marginHorizontal: -SPACING.xs }}>
              <Avatar player={getPlayer(playerId)} size={40} ringColor="background" />
            </Box>
          ))}
        </Box>
      )}
      <Box
        accessible
        role="img"
        aria-label={t('transfer.code.label')}
        borderRadius="header"
        overflow="hidden"
      >
        {/* The default level, M, holds 2,331 bytes only. */}
        <QRCode value={code} size={size} ecl="L" quietZone={size * QUIET_ZONE_RATIO} />
      </Box>
      <Text variant="paragraph" textAlign="center" marginTop="xs" paddingHorizontal="xl">
        {instruction}
      </Text>
    </Box>
  );
}
