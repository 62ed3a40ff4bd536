import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/list-row';
import { Spinner } from '@/components/spinner';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import type { StoreOutcome } from '@/services/purchase-service';
import { servicesAtom } from '@/state/dependencies';

export function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const { handleResult, showSuccess, showNotice } = useToast();
  const purchaseService = useAtomValue(servicesAtom).purchase;
  const { runningTaskName, runTask } = useExclusiveTask<'restore'>();

  const showOutcome = (outcome: StoreOutcome): void => {
    if (outcome === 'owned') {
      showSuccess('premium.outcomes.owned');
    } else if (outcome !== 'cancelled') {
      showNotice(`premium.outcomes.${outcome}`);
    }
  };

  return (
    <ButtonRow
      title={t('premium.restore')}
      icon={RefreshCw}
      hasChevron={false}
      trailing={runningTaskName && <Spinner />}
      onPress={() =>
        runTask('restore', async () => handleResult(await purchaseService.restore(), showOutcome))
      }
    />
  );
}
