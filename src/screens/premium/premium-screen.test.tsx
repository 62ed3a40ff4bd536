import { changeAppState } from '@test/device-events';
import { advanceTime, relaunchApp, renderApp } from '@test/render-app';
import { getCheckedOptionLabels, getControl } from '@test/screen-queries';
import { pressButton, pressControl } from '@test/user-actions';
import { act, screen } from '@testing-library/react-native';

import { createFailure, createSuccess } from '@/domain/result';

const BUY_LABEL = 'Buy · €3.99';
const LOCKED_ACCENT_LABEL = 'Violet, requires Premium';
const OWNED_MESSAGE = 'Premium is unlocked. Thank you!';
const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

/** Opens Premium from a locked accent in Settings. */
async function openPremium(store?: string) {
  const app = await renderApp({ url: '/settings', store });
  await pressControl('radio', LOCKED_ACCENT_LABEL);
  return app;
}

function getPremiumAccent() {
  return getControl('radio', /^Violet/);
}

describe('price', () => {
  test('Buy is busy while the price loads', async () => {
    await openPremium('slow');

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
  });

  test('a store timeout is reported as unavailable', async () => {
    await openPremium('slow');

    await advanceTime(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
  });
});

describe('purchase', () => {
  test('buying returns to the control that was locked, now unlocked', async () => {
    await openPremium();

    await pressButton(BUY_LABEL);

    expect(getPremiumAccent()).toHaveAccessibleName('Violet');
  });

  test('Buy stays busy, with no timeout, while the payment sheet is open', async () => {
    await openPremium('paying');

    await pressButton(BUY_LABEL);
    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Purchasing…' })).toBeBusy();
  });

  test('a cancellation shows no error and offers Buy again', async () => {
    await openPremium('cancelled');

    await pressButton(BUY_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: BUY_LABEL })).not.toBeBusy();
  });

  test('storeUnavailable shows an error and unlocks nothing', async () => {
    const { services } = await openPremium();
    jest
      .spyOn(services.purchase, 'purchase')
      .mockResolvedValue(createFailure({ kind: 'storeUnavailable' }));

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeVisible();
  });

  test('a pending payment shows a notice', async () => {
    await openPremium('pending');

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('status')).toHaveTextContent(/^Your payment is pending/);
  });

  test('a late approval replaces the pending notice and Buy', async () => {
    const { services } = await openPremium('pending');
    await pressButton(BUY_LABEL);

    await act(async () => services.purchase.setOwned(true));

    expect(screen.getByRole('status')).toHaveTextContent(OWNED_MESSAGE);
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('a purchase that completes after Premium was closed unlocks without navigating', async () => {
    await openPremium('paying');
    await pressButton(BUY_LABEL);
    await pressButton('Close');

    await advanceTime(60_000);

    expect(getPremiumAccent()).toHaveAccessibleName('Violet');
  });
});

describe('restore', () => {
  test('an account without the purchase shows "No purchase to restore"', async () => {
    await openPremium();

    await pressButton('Restore purchase');

    expect(screen.getByRole('status')).toHaveTextContent(/^No purchase to restore/);
  });

  test('an account with the purchase returns to the control, now unlocked', async () => {
    const { services } = await openPremium();
    const { purchase } = services;
    purchase.restore = async () => createSuccess(purchase.setOwned(true));

    await pressButton('Restore purchase');

    expect(getPremiumAccent()).toHaveAccessibleName('Violet');
  });
});

describe('entitlement', () => {
  test('the cached entitlement applies on an offline launch', async () => {
    const { database } = await openPremium();
    await pressButton(BUY_LABEL);

    await relaunchApp(database, { url: '/premium', store: 'unavailable' });

    expect(screen.getByRole('status')).toHaveTextContent(OWNED_MESSAGE);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failed restore keeps the cached entitlement', async () => {
    const { database } = await renderApp({ store: 'owned' });
    await relaunchApp(database, { url: '/settings', store: 'unavailable' });

    await pressButton('Restore purchase');

    expect(getPremiumAccent()).toHaveAccessibleName('Violet');
  });

  test('a refund found on foreground locks the Premium accent and selects Green', async () => {
    const { services } = await renderApp({
      url: '/settings',
      store: 'owned',
      settings: { theme: 'violet' },
    });
    const { purchase } = services;
    purchase.refreshOwnership = async () => createSuccess(purchase.setOwned(false));

    await changeAppState('active');

    expect(getPremiumAccent()).toHaveAccessibleName(LOCKED_ACCENT_LABEL);
    expect(getCheckedOptionLabels()).toContain('Green');
  });
});
