import { sortBy } from 'es-toolkit/array';

import type { Player } from './player';

export interface PlayerWithInitials extends Player {
  initials: string;
}

function getFirstLetter(name: string): string {
  const [firstLetter = ''] = name;
  return firstLetter.toUpperCase();
}

/** Two-letter abbreviations in order of preference: "Jean Paul" gives "JP", "Je", "Ja", … */
function listAbbreviations(name: string): string[] {
  const words = name.split(/[ -]+/);
  const wordInitials = words.slice(1).map(getFirstLetter);
  const followingLetters = [...words.join('')].slice(1);
  return [...wordInitials, ...followingLetters].map((letter) => getFirstLetter(name) + letter);
}

/** The first of "A", "A2", "A3", … that is not in `usedInitials`. */
function createFallbackInitials(firstLetter: string, usedInitials: Set<string>): string {
  let initials = firstLetter;
  for (let suffix = 2; usedInitials.has(initials); suffix += 1) {
    initials = `${firstLetter}${suffix}`;
  }
  return initials;
}

/** Gives each player one letter, or two when another of `players` has the same first letter. */
export function addInitials<Named extends { name: string }>(
  players: readonly Named[],
): (Named & { initials: string })[] {
  const firstLetters = players.map((player) => getFirstLetter(player.name));
  const usedInitials = new Set<string>();
  const initialsByName = new Map<string, string>();
  // Name order, so that two players do not exchange initials between a game and a list.
  for (const player of sortBy(players, ['name'])) {
    const firstLetter = getFirstLetter(player.name);
    const hasCollision =
      firstLetters.indexOf(firstLetter) !== firstLetters.lastIndexOf(firstLetter);
    const candidates = hasCollision ? listAbbreviations(player.name) : [];
    const initials =
      candidates.find((candidate) => !usedInitials.has(candidate)) ??
      createFallbackInitials(firstLetter, usedInitials);
    usedInitials.add(initials);
    initialsByName.set(player.name, initials);
  }
  return players.map((player) => ({ ...player, initials: initialsByName.get(player.name) ?? '' }));
}

/** "Jean-Pierre" gives "J-Pierre", which differs from "J-Paul" even when truncated. */
export function shortenCompoundName(name: string): string {
  return name.replace(/^(\p{L})\p{L}+-(?=\p{L})/u, '$1-');
}
