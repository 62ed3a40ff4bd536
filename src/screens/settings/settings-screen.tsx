import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { useScreenNavigation } from '@/components/use-screen-navigation';

import { AppearanceSection } from './appearance-section';
import { DefaultRulesSection } from './default-rules-section';
import { PremiumCard } from './premium-card';
import { RestorePurchaseRow } from './restore-purchase-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollContent>
        <PremiumCard />
        <AppearanceSection />
        <DefaultRulesSection />
        <Section title={t('settings.data')}>
          <RowGroup>
            <ButtonRow
              title={t('transfer.backup.title')}
              subtitle={t('transfer.backup.hint')}
              icon={Archive}
              onPress={() => navigateToRoute('/backup')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.help')}>
          <RowGroup>
            <ButtonRow
              title={t('reference.title')}
              subtitle={t('reference.hint')}
              icon={BookOpen}
              onPress={() => navigateToRoute('/reference')}
            />
            <RestorePurchaseRow />
            <ButtonRow
              title={t('settings.about.title')}
              icon={Info}
              onPress={() => navigateToRoute('/about')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
