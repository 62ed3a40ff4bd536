import { countBy, minBy } from 'es-toolkit/array';

import { MAX_PLAYER_NAME_LENGTH } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import { countCodePoints, getCaseInsensitiveKey, normalizeText, truncateText } from './text';

export type PlayerId = string;

export interface Player {
  id: PlayerId;
  name: string;
  /** `#RRGGBB` */
  color: string;
  archived: boolean;
  /** Epoch milliseconds, like every timestamp in the app. */
  createdAt: number;
}

export type PlayerNameError =
  | { kind: 'emptyName' }
  | { kind: 'nameTooLong'; limit: number }
  | { kind: 'duplicateName'; name: string }
  | { kind: 'archivedName'; name: string; playerId: PlayerId };

/** Each has a contrast of at least 4.5:1 with white text. */
export const PLAYER_COLORS = [
  '#C2452D',
  '#2F6DB5',
  '#8A4FB0',
  '#9C6208',
  '#12807C',
  '#C03A7B',
  '#5B7A1E',
  '#5A6478',
  '#4B4FC4',
  '#8C2F39',
  '#1F7A45',
  '#7A5541',
] as const;

/** Excludes format characters such as the zero-width space, which `normalizeText` keeps. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export function pickLeastUsedColor(players: readonly Pick<Player, 'color'>[]): string {
  const playerCountByColor = countBy(players, (player) => player.color);
  return minBy(PLAYER_COLORS, (color) => playerCountByColor[color] ?? 0);
}

export function findPlayerByName(players: readonly Player[], name: string): Player | undefined {
  const nameKey = getCaseInsensitiveKey(name);
  return players.find((player) => getCaseInsensitiveKey(player.name) === nameKey);
}

/** Returns the normalised name. `otherPlayers` includes archived profiles. */
export function validatePlayerName(
  rawName: string,
  otherPlayers: readonly Player[],
): Result<string, PlayerNameError> {
  const name = normalizeText(rawName);
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return createFailure({ kind: 'emptyName' });
  }
  if (countCodePoints(name) > MAX_PLAYER_NAME_LENGTH) {
    return createFailure({ kind: 'nameTooLong', limit: MAX_PLAYER_NAME_LENGTH });
  }
  const duplicate = findPlayerByName(otherPlayers, name);
  if (duplicate?.archived) {
    return createFailure({ kind: 'archivedName', name: duplicate.name, playerId: duplicate.id });
  }
  if (duplicate) {
    return createFailure({ kind: 'duplicateName', name: duplicate.name });
  }
  return createSuccess(name);
}

/** Validates and normalises the names of players who arrive together from a code or a file. */
export function validatePlayerNames<Named extends Pick<Player, 'name'>>(
  players: readonly Named[],
): Result<Named[], { kind: 'invalidImportedName' | 'repeatedImportedName'; name: string }> {
  const nameKeys = new Set<string>();
  const validPlayers: Named[] = [];
  for (const player of players) {
    const name = validatePlayerName(player.name, []);
    if (!name.ok) {
      return createFailure({ kind: 'invalidImportedName', name: truncateText(player.name) });
    }
    if (nameKeys.has(getCaseInsensitiveKey(name.value))) {
      return createFailure({ kind: 'repeatedImportedName', name: name.value });
    }
    nameKeys.add(getCaseInsensitiveKey(name.value));
    validPlayers.push({ ...player, name: name.value });
  }
  return createSuccess(validPlayers);
}
