import type { Result } from '@/domain/result';

/** Covers connecting, fetching and restoring, but not the time spent in the payment sheet. */
export const STORE_TIMEOUT_MS = 15_000;

export type StoreResult<Value> = Result<Value, { kind: 'storeUnavailable' }>;

export type StoreOutcome = 'owned' | 'notOwned' | 'pending' | 'cancelled';

export interface Product {
  productId: string;
  /** Localised by the store. */
  displayPrice: string;
}

export interface Ownership {
  productId: string;
  owned: boolean;
}

/** Outcomes are for display. Every change of ownership reaches the app through `subscribe`. */
export interface PurchaseService {
  fetchProduct: () => Promise<StoreResult<Product>>;
  purchase: () => Promise<StoreResult<StoreOutcome>>;
  /** May ask the user to sign in to the store. */
  restore: () => Promise<StoreResult<StoreOutcome>>;
  /** Finishes interrupted purchases and detects refunds, without any prompt. */
  refreshOwnership: () => Promise<StoreResult<StoreOutcome>>;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (ownership: Ownership) => void) => () => void;
}
