import { delay } from 'es-toolkit/promise';
import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseService } from '@/services/purchase-service';

import { createPurchaseService } from './purchase-service';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(expoIap);

const STORE_TIMEOUT_MS = 15_000;

const PURCHASE = { id: 'transaction-1', productId: 'premium_unlock', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const STORE_UNAVAILABLE = { ok: false, error: { kind: 'storeUnavailable' } };

let service: PurchaseService;
/** Each `owned` value that subscribers received. Only these change the cached entitlement. */
let ownershipUpdates: boolean[];
let rejectPurchaseRequest: (error: unknown) => void;

function emitPurchase(purchase: typeof PURCHASE) {
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
}

/** The store reports a failed request twice: through the listener, and as a rejection. */
function failPurchaseRequest(code: string) {
  iap.purchaseErrorListener.mock.lastCall[0]({ code });
  rejectPurchaseRequest({ code });
}

function deferPayment() {
  if (Platform.OS === 'ios') {
    failPurchaseRequest('deferred-payment');
  } else {
    emitPurchase(PENDING_PURCHASE);
  }
}

/** Wraps the pending promise in an object, so that awaiting this function does not await it too. */
async function openPaymentSheet() {
  const result = service.purchase();
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

function delayAvailablePurchases(delayMs: number, purchases: (typeof PURCHASE)[]) {
  iap.getAvailablePurchases.mockImplementation(() => delay(delayMs).then(() => purchases));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: 'premium_unlock', displayPrice: '3,99 €' }]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.restorePurchases.mockResolvedValue();
  iap.finishTransaction.mockResolvedValue();
  iap.requestPurchase.mockImplementation(
    () =>
      new Promise((_resolve, reject) => {
        rejectPurchaseRequest = reject;
      }),
  );
  ownershipUpdates = [];
  service = createPurchaseService();
  service.subscribe(({ owned }) => ownershipUpdates.push(owned));
});

describe('fetchProduct', () => {
  test('returns the localised price', async () => {
    expect(await service.fetchProduct()).toEqual({
      ok: true,
      value: { productId: 'premium_unlock', displayPrice: '3,99 €' },
    });
  });

  test('returns storeUnavailable when the store does not list the product', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    expect(await service.fetchProduct()).toEqual(STORE_UNAVAILABLE);
  });
});

describe('purchase', () => {
  test('requests premium_unlock as an in-app product', async () => {
    await openPaymentSheet();

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: 'premium_unlock' }, google: { skus: ['premium_unlock'] } },
    });
  });

  test('unlocks when the payment succeeds', async () => {
    const { result } = await openPaymentSheet();

    emitPurchase(PURCHASE);

    expect(await result).toEqual({ ok: true, value: 'owned' });
    expect(ownershipUpdates).toEqual([true]);
  });

  test('finishes the transaction without consuming it', async () => {
    await openPaymentSheet();

    emitPurchase(PURCHASE);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('unlocks when finishTransaction rejects', async () => {
    iap.finishTransaction.mockRejectedValue({ code: 'network-error' });
    const { result } = await openPaymentSheet();

    emitPurchase(PURCHASE);

    expect(await result).toEqual({ ok: true, value: 'owned' });
  });

  test('applies no timeout to the payment sheet', async () => {
    const { result } = await openPaymentSheet();
    await jest.advanceTimersByTimeAsync(10 * STORE_TIMEOUT_MS);

    emitPurchase(PURCHASE);

    expect(await result).toEqual({ ok: true, value: 'owned' });
  });

  test.each([
    ['user-cancelled', { ok: true, value: 'cancelled' }],
    ['billing-unavailable', STORE_UNAVAILABLE],
  ])('changes no ownership on the error %s and returns %j', async (code, expectedResult) => {
    const { result } = await openPaymentSheet();

    failPurchaseRequest(code);

    expect(await result).toEqual(expectedResult);
    expect(ownershipUpdates).toEqual([]);
  });

  test('does not unlock on a pending payment', async () => {
    const { result } = await openPaymentSheet();

    deferPayment();

    expect(await result).toEqual({ ok: true, value: 'pending' });
    expect(ownershipUpdates).toEqual([]);
  });

  test('does not finish the transaction of a pending payment', async () => {
    const { result } = await openPaymentSheet();

    deferPayment();
    await result;

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('unlocks when a pending payment completes', async () => {
    const { result } = await openPaymentSheet();
    deferPayment();
    await result;

    emitPurchase(PURCHASE);

    expect(ownershipUpdates).toEqual([true]);
  });

  test('restores the purchase once on the error already-owned', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    const { result } = await openPaymentSheet();

    failPurchaseRequest('already-owned');

    expect(await result).toEqual({ ok: true, value: 'owned' });
    expect(ownershipUpdates).toEqual([true]);
  });
});

describe('restore', () => {
  test('synchronises the store account and unlocks an earlier purchase', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    });

    expect(await service.restore()).toEqual({ ok: true, value: 'owned' });
    expect(ownershipUpdates).toEqual([true]);
  });

  test('returns cancelled when the sign-in prompt is dismissed', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await service.restore()).toEqual({ ok: true, value: 'cancelled' });
  });

  test('returns owned for a purchase that arrives 1 ms before the timeout', async () => {
    delayAvailablePurchases(STORE_TIMEOUT_MS - 1, [PURCHASE]);

    const result = service.restore();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS - 1);

    expect(await result).toEqual({ ok: true, value: 'owned' });
  });

  test.each([
    ['unlocks on a purchase', [PURCHASE], [true]],
    ['does not revoke on an empty response', [], []],
  ])('%s that arrives after the timeout', async (_description, purchases, expectedUpdates) => {
    delayAvailablePurchases(STORE_TIMEOUT_MS + 1, purchases);

    const result = service.restore();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS + 1);

    expect(await result).toEqual(STORE_UNAVAILABLE);
    expect(ownershipUpdates).toEqual(expectedUpdates);
  });
});

describe('refreshOwnership', () => {
  test('unlocks a purchase that an earlier launch left unfinished', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    await service.refreshOwnership();

    expect(ownershipUpdates).toEqual([true]);
  });

  test('finishes a transaction that an earlier launch left unfinished', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    await service.refreshOwnership();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('does not call restorePurchases, which can prompt for a sign-in', async () => {
    await service.refreshOwnership();

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  test('revokes a refunded purchase', async () => {
    emitPurchase(PURCHASE);

    expect(await service.refreshOwnership()).toEqual({ ok: true, value: 'notOwned' });
    expect(ownershipUpdates).toEqual([true, false]);
  });

  test('does not revoke a purchase that completes while its query is in flight', async () => {
    delayAvailablePurchases(100, []);
    const result = service.refreshOwnership();

    emitPurchase(PURCHASE);
    await jest.advanceTimersByTimeAsync(100);

    expect(await result).toEqual({ ok: true, value: 'owned' });
    expect(ownershipUpdates).toEqual([true]);
  });

  test('returns pending for a payment that is still pending', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);

    expect(await service.refreshOwnership()).toEqual({ ok: true, value: 'pending' });
  });
});

describe.each(['fetchProduct', 'purchase', 'restore', 'refreshOwnership'] as const)(
  '%s returns storeUnavailable and keeps the cached entitlement',
  (methodName) => {
    test.each([
      ['rejects offline', () => Promise.reject({ code: 'network-error' })],
      ['returns false', async () => false],
      ['exceeds the timeout', () => new Promise(() => {})],
    ])('when initConnection %s', async (_description, connectToStore) => {
      iap.initConnection.mockImplementation(connectToStore);

      const result = service[methodName]();
      await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

      expect(await result).toEqual(STORE_UNAVAILABLE);
      expect(ownershipUpdates).toEqual([]);
    });
  },
);

test('a query that fails offline after connecting keeps the cached entitlement', async () => {
  iap.getAvailablePurchases.mockRejectedValue({ code: 'network-error' });

  expect(await service.refreshOwnership()).toEqual(STORE_UNAVAILABLE);
  expect(ownershipUpdates).toEqual([]);
});

test('a purchase of another product does not unlock', () => {
  emitPurchase({ ...PURCHASE, productId: 'other_product' });

  expect(ownershipUpdates).toEqual([]);
});

test('a listener receives no update after it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = service.subscribe(listener);
  unsubscribe();

  emitPurchase(PURCHASE);

  expect(listener).not.toHaveBeenCalled();
});
