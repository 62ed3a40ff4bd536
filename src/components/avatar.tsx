import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PlayerStatus } from '@/domain/seating';
import { RADII, type ThemeColor, useAppTheme } from '@/theme/theme';

import { Entrance } from './entrance';
import { Icon } from './icon';
import { Text } from './primitives';

interface AvatarProps {
  player: { initials: string; color: string };
  size?: number;
  /** Dead is a dashed ring; paused and removed replace the initials with an icon. */
  status?: PlayerStatus;
  isLeader?: boolean;
  isDealer?: boolean;
  isOnFelt?: boolean;
  ringColor?: ThemeColor;
}

const STATUS_ICONS = { active: null, dead: null, paused: Pause, removed: LogOut };

function DealerInitial({ fontSize }: { fontSize: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="smallStrong" color="cardInk" fontSize={fontSize} allowFontScaling={false}>
      {t('common.dealerInitial')}
    </Text>
  );
}

/** Decorative: the surrounding control or text names the player. */
export function Avatar({
  player,
  size = 32,
  status = 'active',
  isLeader,
  isDealer,
  isOnFelt,
  ringColor,
}: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const mutedColor = isOnFelt ? 'onHeaderMuted' : 'textMuted';
  const statusIcon = STATUS_ICONS[status];
  const statusStyles: Record<PlayerStatus, ViewStyle> = {
    active: {
      backgroundColor: player.color,
      borderWidth: ringColor ? 2.5 : 1.5,
      borderColor: colors[ringColor ?? (isOnFelt ? 'headerOutline' : 'transparent')],
    },
    dead: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors[mutedColor] },
    paused: { backgroundColor: isOnFelt ? colors.headerOverlay : colors.surfaceVariant },
    removed: { borderWidth: 1, borderColor: isOnFelt ? colors.headerOutline : colors.border },
  };
  const badgeSize = Math.min(24, Math.max(18, size * 0.52));
  const badgeStyle = [
    styles.circle,
    styles.badge,
    { width: badgeSize, height: badgeSize, borderColor: colors.header },
  ];
  return (
    <View aria-hidden>
      <View style={[styles.circle, { width: size, height: size }, statusStyles[status]]}>
        {statusIcon ? (
          <Icon icon={statusIcon} color={mutedColor} size={size * 0.45} />
        ) : (
          <Text
            variant="label"
            color={status === 'active' ? 'onPlayerColor' : mutedColor}
            fontSize={size * 0.4}
            allowFontScaling={false}
          >
            {player.initials}
          </Text>
        )}
      </View>
      {isLeader && (
        <View style={[badgeStyle, styles.leaderBadge, { backgroundColor: colors.highlight }]}>
          <Icon icon={Crown} color="onHighlight" size={badgeSize * 0.58} />
        </View>
      )}
      {isDealer && (
        <Entrance
          fromScale={0.3}
          style={[badgeStyle, styles.dealerBadge, { backgroundColor: colors.cardStock }]}
        >
          <DealerInitial fontSize={badgeSize * 0.48} />
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  badge: { position: 'absolute', borderWidth: 1.5 },
  leaderBadge: { top: -6, left: -6 },
  dealerBadge: { bottom: -4, right: -6 },
});
