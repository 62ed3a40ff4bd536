import { createRandom } from '@dev/fixtures/random';

import { GAME_START_TIME } from '../builders';

export function installFakeClock() {
  jest.useFakeTimers({ now: GAME_START_TIME + 3_600_000 });
}

/** Makes `randomUUID` return the same sequence after each call with the same `seed`. */
export function seedUuids(seed: number) {
  jest.requireMock('expo-crypto').randomUUID = createRandom(seed).nextUuid;
}

/** Awaits work that yields through `setTimeout` while the fake clock is installed. */
export async function resolveWithTimers<Value>(promise: Promise<Value>): Promise<Value> {
  const [value] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return value;
}
