import { useAtomValue } from 'jotai';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { ColorSwatch } from '@/components/color-swatch';
import { Box } from '@/components/primitives';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { ACCENT_NAMES, type AccentName, DEFAULT_SETTINGS } from '@/domain/settings';
import { servicesAtom } from '@/state/dependencies';
import { effectiveThemeAtom } from '@/state/entitlement';
import { ACCENT_COLORS } from '@/theme/accent-palette';

import { useFeatureLock } from '../shared/use-feature-lock';
import { useSettings } from '../shared/use-settings';

function AccentSwatch({ accentName }: { accentName: AccentName }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const theme = useAtomValue(effectiveThemeAtom);
  const { isLocked, runIfUnlocked, getControlLabel } = useFeatureLock(`theme.${accentName}`);
  return (
    <ColorSwatch
      color={ACCENT_COLORS[accentName]}
      label={getControlLabel(t(`settings.accents.${accentName}`))}
      icon={isLocked ? Lock : undefined}
      isSelected={theme === accentName}
      onPress={() => runIfUnlocked(() => updateSettings({ theme: accentName }))}
    />
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const hasDynamicColor = useAtomValue(servicesAtom).appearance.getDynamicColor() !== null;
  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <ChoiceRow
          title={t('settings.language')}
          icon={Languages}
          choices={(['system', 'fr', 'en'] as const).map((value) => ({
            value,
            title: t(`settings.languages.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <ChoiceRow
          title={t('settings.darkMode')}
          icon={Moon}
          choices={(['system', 'on', 'off'] as const).map((value) => ({
            value,
            title: t(`settings.darkModes.${value}`),
          }))}
          value={settings.darkMode}
          onChange={(darkMode) => updateSettings({ darkMode })}
        />
        <Box
          role="radiogroup"
          aria-label={t('settings.theme')}
          flexDirection="row"
          justifyContent="space-between"
          paddingHorizontal="m"
          paddingVertical="s"
        >
          {ACCENT_NAMES.map((accentName) => (
            <AccentSwatch key={accentName} accentName={accentName} />
          ))}
        </Box>
        {hasDynamicColor && (
          <SwitchRow
            title={t('settings.dynamicColor')}
            subtitle={t('settings.dynamicColorHint')}
            icon={Palette}
            isOn={settings.theme === 'dynamic'}
            onChange={(isOn) =>
              updateSettings({ theme: isOn ? 'dynamic' : DEFAULT_SETTINGS.theme })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
