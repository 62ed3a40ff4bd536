import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeltBackground } from '@/components/felt-background';
import { Icon } from '@/components/icon';
import { OudlerFan } from '@/components/oudler-fan';
import { Box, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { entitlementAtom } from '@/state/entitlement';

export function PremiumCard(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const { premium } = useAtomValue(entitlementAtom);
  const subtitle = t(premium ? 'premium.cardOwned' : 'premium.cardTagline');
  return (
    <Touchable
      aria-label={`${t('premium.name')}, ${subtitle}`}
      onPress={() => navigateToRoute('/premium')}
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap="m"
        padding="m"
        borderRadius="card"
        backgroundColor="header"
        overflow="hidden"
      >
        <FeltBackground />
        <OudlerFan width={74} />
        <Box flex={1}>
          <Text variant="score" color="highlight">
            {t('premium.name')}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {subtitle}
          </Text>
        </Box>
        <Icon icon={ChevronRight} color="onHeader" />
      </Box>
    </Touchable>
  );
}
