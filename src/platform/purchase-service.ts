import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { PREMIUM_PRODUCT_ID } from '@/domain/entitlement';
import { createFailure, createSuccess } from '@/domain/result';
import {
  type Ownership,
  type Product,
  type PurchaseService,
  STORE_TIMEOUT_MS,
  type StoreOutcome,
  type StoreResult,
} from '@/services/purchase-service';

type OutcomeResult = StoreResult<StoreOutcome>;

const STORE_UNAVAILABLE = createFailure({ kind: 'storeUnavailable' });

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** expo-iap reports a cancellation and a deferred payment as errors. */
function convertStoreError(error: unknown): OutcomeResult {
  const code = getErrorCode(error);
  if (code === ErrorCode.UserCancelled) {
    return createSuccess('cancelled');
  }
  return code === ErrorCode.DeferredPayment || code === ErrorCode.Pending
    ? createSuccess('pending')
    : STORE_UNAVAILABLE;
}

/** Connects before every request, since Google Play can drop the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

async function fetchProduct(): Promise<StoreResult<Product>> {
  try {
    const products = await withTimeout(async () => {
      await connectToStore();
      return fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' });
    }, STORE_TIMEOUT_MS);
    const product = products?.find(({ id }) => id === PREMIUM_PRODUCT_ID);
    return product
      ? createSuccess({ productId: product.id, displayPrice: product.displayPrice })
      : STORE_UNAVAILABLE;
  } catch {
    return STORE_UNAVAILABLE;
  }
}

/** Registers expo-iap's listeners for the lifetime of the app. */
export function createPurchaseService(): PurchaseService {
  const listeners = new Set<(ownership: Ownership) => void>();
  let grantCount = 0;
  let resolveActivePurchase: ((result: OutcomeResult | Promise<OutcomeResult>) => void) | null =
    null;

  function emitOwnership(owned: boolean): void {
    listeners.forEach((listener) => listener({ productId: PREMIUM_PRODUCT_ID, owned }));
  }

  function processPurchase(purchase: Purchase): StoreOutcome {
    if (purchase.purchaseState !== 'purchased') {
      return 'pending';
    }
    grantCount += 1;
    emitOwnership(true);
    // A transaction that fails to finish is returned by the next query, and finished then.
    finishTransaction({ purchase, isConsumable: false }).catch(noop);
    return 'owned';
  }

  /** A purchase found after the timeout still unlocks. Only an answer in time can revoke. */
  async function queryOwnership(synchronizeAccount?: () => Promise<void>): Promise<OutcomeResult> {
    const initialGrantCount = grantCount;
    try {
      const outcomes = await withTimeout(async () => {
        await connectToStore();
        await synchronizeAccount?.();
        const purchases = await getAvailablePurchases();
        return purchases
          .filter(({ productId }) => productId === PREMIUM_PRODUCT_ID)
          .map(processPurchase);
      }, STORE_TIMEOUT_MS);
      // grantCount also covers a purchase that completed while the query was in flight.
      if (grantCount > initialGrantCount) {
        return createSuccess('owned');
      }
      if (outcomes.includes('pending')) {
        return createSuccess('pending');
      }
      emitOwnership(false);
      return createSuccess('notOwned');
    } catch (error) {
      return convertStoreError(error);
    }
  }

  /** One error can arrive twice: through the listener and as a rejection. */
  function handlePurchaseError(error: unknown): void {
    resolveActivePurchase?.(
      getErrorCode(error) === ErrorCode.AlreadyOwned
        ? queryOwnership(restorePurchases)
        : convertStoreError(error),
    );
    resolveActivePurchase = null;
  }

  async function purchaseProduct(): Promise<OutcomeResult> {
    // Applies the timeout to reaching the store, before the untimed payment sheet.
    const product = await fetchProduct();
    if (!product.ok) {
      return product;
    }
    return new Promise((resolve) => {
      resolveActivePurchase = resolve;
      const request = {
        apple: { sku: PREMIUM_PRODUCT_ID },
        google: { skus: [PREMIUM_PRODUCT_ID] },
      };
      requestPurchase({ type: 'in-app', request }).catch(handlePurchaseError);
    });
  }

  purchaseErrorListener(handlePurchaseError);
  purchaseUpdatedListener(
    (purchase) => {
      if (purchase.productId === PREMIUM_PRODUCT_ID) {
        const outcome = processPurchase(purchase);
        resolveActivePurchase?.(createSuccess(outcome));
      }
    },
    // StoreKit answers a repeated purchase with the same transaction, which must resolve it too.
    { dedupeTransactionIOS: false },
  );

  return {
    fetchProduct,
    purchase: purchaseProduct,
    restore: () => queryOwnership(restorePurchases),
    refreshOwnership: () => queryOwnership(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
