import Diff from 'lucide-react-native/icons/diff';
import Hash from 'lucide-react-native/icons/hash';
import Spade from 'lucide-react-native/icons/spade';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceSheet } from '@/components/choice-list';
import { Icon } from '@/components/icon';
import { FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { POINTS_MODES, type PointsMode } from '@/domain/settings';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

import { useSettings } from '../shared/use-settings';

const MODE_ICONS = { points: Hash, margin: Diff, cards: Spade };

interface PointsModeSwitchProps {
  mode: PointsMode;
  onChange: (mode: PointsMode) => void;
}

/** Changes the mode of this round, and stores it as the default for the next ones. */
export function PointsModeSwitch({ mode, onChange }: PointsModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const shortName = t(`roundEntry.modes.${mode}.short`);

  const selectMode = (pointsMode: PointsMode): void => {
    if (pointsMode !== mode) {
      onChange(pointsMode);
      updateSettings({ pointsMode });
    }
  };

  return (
    <>
      <Touchable
        aria-label={`${t('roundEntry.modeTitle')}, ${shortName}`}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Icon icon={MODE_ICONS[mode]} color="accent" size={18} />
        <Text variant="smallStrong" color="accent" {...FITTED_TEXT_PROPS}>
          {shortName}
        </Text>
      </Touchable>
      {isChoosing && (
        <ChoiceSheet
          title={t('roundEntry.modeTitle')}
          choices={POINTS_MODES.map((value) => ({
            value,
            icon: MODE_ICONS[value],
            title: t(`roundEntry.modes.${value}.title`),
            subtitle: t(`roundEntry.modes.${value}.subtitle`),
          }))}
          value={mode}
          onChange={selectMode}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
