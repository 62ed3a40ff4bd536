import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { Game } from './game';
import { mapGamePlayerIds } from './game-corrections';
import type { IncomingPlayer } from './game-transfer';
import { MAX_PLAYER_NAME_LENGTH } from './limits';
import { findPlayerByName, pickLeastUsedColor, type Player, type PlayerId } from './player';
import { getParticipantIds, type Round } from './round';

/** From each incoming player to a distinct local profile, or to `null` for a new profile. */
export type ProfileMapping = Record<PlayerId, PlayerId | null>;

type FindProfileId = (incomingPlayer: IncomingPlayer) => PlayerId | undefined;

export interface ResolvedProfiles {
  profileByIncomingId: Record<PlayerId, Player>;
  newProfiles: Player[];
}

/** Matches by id, then by name, then with `findFallbackId`. */
export function matchProfiles(
  incomingPlayers: IncomingPlayer[],
  localPlayers: Player[],
  findFallbackId?: FindProfileId,
): ProfileMapping {
  const findById: FindProfileId = (incoming) =>
    localPlayers.find(({ id }) => id === incoming.id)?.id;
  const findByName: FindProfileId = (incoming) => findPlayerByName(localPlayers, incoming.name)?.id;
  const mapping: ProfileMapping = Object.fromEntries(incomingPlayers.map(({ id }) => [id, null]));
  const matchedIds = new Set<PlayerId>();
  for (const findProfileId of [findById, findByName, findFallbackId]) {
    for (const incoming of incomingPlayers.filter(({ id }) => mapping[id] === null)) {
      const profileId = findProfileId?.(incoming);
      if (profileId !== undefined && !matchedIds.has(profileId)) {
        mapping[incoming.id] = profileId;
        matchedIds.add(profileId);
      }
    }
  }
  return mapping;
}

function listDeltas({ dealtPlayerIds, deltas }: Round): (number | undefined)[] {
  return dealtPlayerIds.map((playerId) => deltas[playerId]);
}

/**
 * The player of `localGame` at the position of `playerId` in their first round of `incomingGame`,
 * provided that this round has the same deltas in both games.
 */
export function findPlayerAtSamePosition(
  localGame: Game,
  incomingGame: Game,
  playerId: PlayerId,
): PlayerId | undefined {
  const roundIndex = incomingGame.rounds.findIndex((round) =>
    getParticipantIds(round).includes(playerId),
  );
  const incomingRound = incomingGame.rounds[roundIndex];
  const localRound = localGame.rounds[roundIndex];
  if (
    !incomingRound ||
    !localRound ||
    !isEqual(listDeltas(incomingRound), listDeltas(localRound))
  ) {
    return undefined;
  }
  return getParticipantIds(localRound)[getParticipantIds(incomingRound).indexOf(playerId)];
}

/** If another incoming player has `profileId`, the two exchange profiles. */
export function reassignProfile(
  mapping: ProfileMapping,
  incomingId: PlayerId,
  profileId: PlayerId | null,
): ProfileMapping {
  const previousProfileId = mapping[incomingId] ?? null;
  const swappedMapping = mapValues(mapping, (otherId) =>
    otherId !== null && otherId === profileId ? previousProfileId : otherId,
  );
  return { ...swappedMapping, [incomingId]: profileId };
}

/** `name`, or "Name 2", "Name 3" and so on while one of `players` has it. */
function createUniqueName(name: string, players: Player[]): string {
  let uniqueName = name;
  for (let suffixNumber = 2; findPlayerByName(players, uniqueName); suffixNumber += 1) {
    const suffix = ` ${suffixNumber}`;
    uniqueName =
      [...name]
        .slice(0, MAX_PLAYER_NAME_LENGTH - suffix.length)
        .join('')
        .trim() + suffix;
  }
  return uniqueName;
}

/** Builds a profile for each incoming player whom `mapping` leaves unmatched. */
export function resolveProfiles(
  incomingPlayers: IncomingPlayer[],
  localPlayers: Player[],
  mapping: ProfileMapping,
  createIdentity: (incomingPlayer: IncomingPlayer) => Pick<Player, 'id' | 'createdAt'>,
): ResolvedProfiles {
  const resolved: ResolvedProfiles = { profileByIncomingId: {}, newProfiles: [] };
  for (const incoming of incomingPlayers) {
    let profile = localPlayers.find(({ id }) => id === mapping[incoming.id]);
    if (!profile) {
      const existingPlayers = [...localPlayers, ...resolved.newProfiles];
      profile = {
        ...createIdentity(incoming),
        name: createUniqueName(incoming.name, existingPlayers),
        color: incoming.color ?? pickLeastUsedColor(existingPlayers),
        archived: incoming.archived ?? false,
      };
      resolved.newProfiles.push(profile);
    }
    resolved.profileByIncomingId[incoming.id] = profile;
  }
  return resolved;
}

export function getResolvedProfile(
  { profileByIncomingId }: ResolvedProfiles,
  incomingId: PlayerId,
): Player {
  const profile = profileByIncomingId[incomingId];
  if (!profile) {
    throw new Error(`No profile was resolved for incomingId=${incomingId}`);
  }
  return profile;
}

export function applyResolvedProfiles(game: Game, profiles: ResolvedProfiles): Game {
  return mapGamePlayerIds(game, (incomingId) => getResolvedProfile(profiles, incomingId).id);
}
