import { delay } from 'es-toolkit/promise';

import { PREMIUM_PRODUCT_ID } from '@/domain/entitlement';
import { createFailure, createSuccess } from '@/domain/result';
import {
  type Ownership,
  type PurchaseService,
  STORE_TIMEOUT_MS,
  type StoreOutcome,
  type StoreResult,
} from '@/services/purchase-service';

interface FakePurchaseService extends PurchaseService {
  /** Simulates a late purchase or a refund. */
  setOwned: (owned: boolean) => StoreOutcome;
}

const PAYMENT_SHEET_DURATION_MS = 60_000;

/** `scenario` is `owned`, `unavailable`, `slow`, `paying`, `cancelled`, `pending`, or `null`. */
export function createFakePurchaseService(scenario: string | null = null): FakePurchaseService {
  const listeners = new Set<(ownership: Ownership) => void>();
  let isOwned = scenario === 'owned';

  function setOwned(owned: boolean): StoreOutcome {
    isOwned = owned;
    listeners.forEach((listener) => listener({ productId: PREMIUM_PRODUCT_ID, owned }));
    return owned ? 'owned' : 'notOwned';
  }

  async function handleRequest<Value>(
    getValue: () => Value | Promise<Value>,
  ): Promise<StoreResult<Value>> {
    if (scenario === 'slow') {
      await delay(STORE_TIMEOUT_MS);
    }
    return scenario === 'slow' || scenario === 'unavailable'
      ? createFailure({ kind: 'storeUnavailable' })
      : createSuccess(await getValue());
  }

  async function completePayment(): Promise<StoreOutcome> {
    if (scenario === 'paying') {
      await delay(PAYMENT_SHEET_DURATION_MS);
    }
    return scenario === 'cancelled' || scenario === 'pending' ? scenario : setOwned(true);
  }

  return {
    fetchProduct: () =>
      handleRequest(() => ({ productId: PREMIUM_PRODUCT_ID, displayPrice: '€3.99' })),
    purchase: () => handleRequest(completePayment),
    restore: () => handleRequest(() => setOwned(isOwned)),
    refreshOwnership: () => handleRequest(() => setOwned(isOwned)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOwned,
  };
}
