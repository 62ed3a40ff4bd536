import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useScreenNavigation } from '@/components/use-screen-navigation';

interface NotFoundScreenProps {
  reason?: 'unknownRoute' | 'missingGame' | 'missingRound';
}

export function NotFoundScreen({ reason = 'unknownRoute' }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  const { resetToHome } = useScreenNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <EmptyState title={t(`failure.${reason}.title`)} message={t(`failure.${reason}.message`)}>
          <Button label={t('failure.goHome')} onPress={resetToHome} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
