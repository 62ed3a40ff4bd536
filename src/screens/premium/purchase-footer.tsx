import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { getResultError } from '@/domain/result';
import type { Product, StoreOutcome, StoreResult } from '@/services/purchase-service';
import { servicesAtom } from '@/state/dependencies';
import { entitlementAtom } from '@/state/entitlement';

export function PurchaseFooter(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const { showSuccess } = useToast();
  const purchaseService = useAtomValue(servicesAtom).purchase;
  const { premium } = useAtomValue(entitlementAtom);
  const { runningTaskName, runTask } = useExclusiveTask<'purchase' | 'restore'>();
  const [product, setProduct] = useState<StoreResult<Product> | null>(null);
  const [lastOutcome, setLastOutcome] = useState<StoreResult<StoreOutcome> | null>(null);

  useEffect(() => {
    void purchaseService.fetchProduct().then(setProduct);
  }, [purchaseService]);

  const sendRequest = (requestName: 'purchase' | 'restore'): void =>
    runTask(requestName, async () => {
      const outcome = await purchaseService[requestName]();
      setLastOutcome(outcome);
      if (outcome.ok && outcome.value === 'owned') {
        showSuccess('premium.outcomes.owned');
        goBack();
      }
    });

  const getBuyLabel = (): string => {
    if (runningTaskName === 'purchase') {
      return t('premium.purchasing');
    }
    if (!product) {
      return t('premium.loadingPrice');
    }
    return product.ok
      ? t('premium.buyAtPrice', { price: product.value.displayPrice })
      : t('premium.buy');
  };

  if (premium) {
    return (
      <Footer>
        <Banner tone="positive" icon={CircleCheck} message={t('premium.outcomes.owned')} />
        <Button label={t('premium.continue')} onPress={goBack} />
      </Footer>
    );
  }
  const latestResult = runningTaskName ? null : (lastOutcome ?? product);
  const outcome = latestResult?.ok && latestResult.value;
  return (
    <Footer>
      <ErrorBanner error={latestResult && getResultError(latestResult)} icon={CloudOff} />
      {(outcome === 'pending' || outcome === 'notOwned') && (
        <Banner message={t(`premium.outcomes.${outcome}`)} />
      )}
      <Button
        label={getBuyLabel()}
        variant="highlight"
        isBusy={!product || runningTaskName === 'purchase'}
        onPress={() => sendRequest('purchase')}
      />
      <Button
        label={t('premium.restore')}
        variant="text"
        isCompact
        isBusy={runningTaskName === 'restore'}
        onPress={() => sendRequest('restore')}
      />
    </Footer>
  );
}
