import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Game } from '@/domain/game';
import { unwrapResult } from '@/domain/result';
import { encodeGameCode } from '@/formats/game-code';

import { advanceTime, renderApp } from './render-app';
import { setPickedFile, type TestServices } from './test-services';
import { pressButton } from './user-actions';

/** The code that another phone with the sample profiles would show for `game`. */
export function buildGameCode(game: Game) {
  const getProfile = (playerId: string) => SAMPLE_PLAYERS.find(({ id }) => id === playerId);
  return unwrapResult(encodeGameCode(game, getProfile));
}

export function getDisplayedGameCode(): string {
  return screen.getByRole('img', { name: 'QR code of this game' }).findByType(QRCode).props.value;
}

/** Launches the app, and opens Import while the camera permission is `permission`. */
export async function openImportWithPermission(permission: 'undetermined' | 'denied') {
  const { services } = await renderApp();
  services.camera.getPermission.mockResolvedValue(permission);
  await pressButton('Import by QR');
  return services;
}

export async function scanCode(code: string) {
  fireEvent(screen.getByLabelText('Camera'), 'scan', code);
  await advanceTime(0);
}

/** From the Import screen, picks a file that contains `content`. */
export async function pickImportFile(services: TestServices, content: string | Uint8Array) {
  setPickedFile(services, content);
  await pressButton('From a file');
}
