import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Palette from 'lucide-react-native/icons/palette';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RowGroup } from '@/components/card';
import { FeltHeader } from '@/components/felt-header';
import { ListRow } from '@/components/list-row';
import { OudlerFan } from '@/components/oudler-fan';
import { Box, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';

import { PurchaseFooter } from './purchase-footer';

const FEATURES = [
  { key: 'stats', icon: ChartLine },
  { key: 'csv', icon: Table },
  { key: 'values', icon: Calculator },
  { key: 'themes', icon: Palette },
] as const;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < 750;
  return (
    <Screen variant="felt">
      <FeltHeader isRounded={false}>
        <ScreenHeader navigationKind="close" isOnFelt />
      </FeltHeader>
      <ScrollContent
        feltContent={
          <Box alignItems="center" gap="xs" paddingHorizontal="l" paddingBottom="l">
            <OudlerFan width={isShortScreen ? 110 : 210} />
            <Text
              role="heading"
              variant="display"
              fontSize={30}
              color="highlight"
              maxFontSizeMultiplier={1.3}
            >
              {t('premium.title')}
            </Text>
            <Text variant="paragraph" color="onHeaderMuted" textAlign="center">
              {t('premium.tagline')}
            </Text>
          </Box>
        }
      >
        <RowGroup>
          {FEATURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`premium.features.${key}.title`)}
              subtitle={t(`premium.features.${key}.subtitle`)}
              hasStrongTitle
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <PurchaseFooter />
    </Screen>
  );
}
