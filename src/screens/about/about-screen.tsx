import Constants from 'expo-constants';
import Cloud from 'lucide-react-native/icons/cloud';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow, ListRow } from '@/components/list-row';
import { OudlerFan } from '@/components/oudler-fan';
import { Box, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { useScreenNavigation } from '@/components/use-screen-navigation';

const PRIVACY_TOPICS = [
  { key: 'local', icon: Smartphone },
  { key: 'systemBackup', icon: Cloud },
  { key: 'sharing', icon: ScanLine },
  { key: 'store', icon: Store },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollContent reachesBottomEdge>
        <Box alignItems="center" gap="xs" paddingVertical="s">
          <OudlerFan width={150} />
          <Text variant="title">{t('home.title')}</Text>
          <Text variant="caption">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Box>
        <Section title={t('settings.about.privacyPolicy')}>
          <RowGroup>
            {PRIVACY_TOPICS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`settings.about.${key}.title`)}
                subtitle={t(`settings.about.${key}.message`)}
                hasStrongTitle
              />
            ))}
          </RowGroup>
        </Section>
        <RowGroup>
          <ButtonRow
            title={t('settings.about.licenses')}
            icon={Scale}
            onPress={() => navigateToRoute('/licenses')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
