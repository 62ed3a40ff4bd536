import { groupBy, sortBy } from 'es-toolkit/array';

import type { Player } from './player';

interface Abbreviations {
  initials: string;
  /** For a narrow cell: "J-Pierre" beside "J-Paul", which would both be truncated to "Jean-P…". */
  shortName: string;
}

export type PlayerWithInitials = Player & Abbreviations;

function splitWords(name: string): string[] {
  return name.split(/[ -]+/);
}

function getFirstLetter(name: string): string {
  const [firstLetter = ''] = name;
  return firstLetter.toUpperCase();
}

/** Whether `getKey` gives the same value for `name` and for another of `allNames`. */
function hasCollision(
  name: string,
  allNames: string[],
  getKey: (name: string) => unknown,
): boolean {
  return allNames.some((otherName) => otherName !== name && getKey(otherName) === getKey(name));
}

function sharesFirstWord(name: string, allNames: string[]): boolean {
  return hasCollision(name, allNames, (anyName) => splitWords(anyName)[0]);
}

/** Two-letter abbreviations in order of preference: "Jean Paul" gives "JP", "Je", "Ja", … */
function listAbbreviations(name: string): string[] {
  const words = splitWords(name);
  const wordInitials = words.slice(1).map(getFirstLetter);
  const followingLetters = [...words.join('')].slice(1);
  return [...wordInitials, ...followingLetters].map((letter) => getFirstLetter(name) + letter);
}

/** "Jean-Pierre" and "Jean-Paul" would both be "JP", so they become "Pi" and "Pa". */
function listInitialsCandidates(name: string, allNames: string[]): string[] {
  if (!hasCollision(name, allNames, getFirstLetter)) {
    return [];
  }
  const [, secondWord] = splitWords(name);
  const needsSecondWord =
    sharesFirstWord(name, allNames) &&
    hasCollision(name, allNames, (anyName) => listAbbreviations(anyName)[0]);
  return listAbbreviations(secondWord && needsSecondWord ? secondWord : name);
}

/** The first of "A", "A2", "A3", … that is not in `usedInitials`. */
function createFallbackInitials(firstLetter: string, usedInitials: Set<string>): string {
  let initials = firstLetter;
  for (let suffix = 2; usedInitials.has(initials); suffix += 1) {
    initials = `${firstLetter}${suffix}`;
  }
  return initials;
}

function abbreviateFirstWord(name: string): string {
  return name
    .replace(/^(\p{L})\p{L}+(?=-\p{L}{2})/u, '$1')
    .replace(/^(\p{L})\p{L}+(?= \p{L}{2})/u, '$1.');
}

function getShortName(name: string, allNames: string[]): string {
  return sharesFirstWord(name, allNames) && !hasCollision(name, allNames, abbreviateFirstWord)
    ? abbreviateFirstWord(name)
    : name;
}

/** Gives each player one letter, or two when another of `players` has the same first letter. */
export function addInitials<Named extends { name: string }>(
  players: readonly Named[],
): (Named & Abbreviations)[] {
  const allNames = players.map(({ name }) => name);
  const namesByFirstLetter = groupBy(allNames, getFirstLetter);
  const usedInitials = new Set<string>();
  // In name order, so that two players do not exchange initials between a game and a list.
  const sortedPlayers = sortBy(players, ['name']).map((player) => {
    const firstLetter = getFirstLetter(player.name);
    const similarNames = namesByFirstLetter[firstLetter] ?? [];
    const initials =
      listInitialsCandidates(player.name, similarNames).find(
        (candidate) => !usedInitials.has(candidate),
      ) ?? createFallbackInitials(firstLetter, usedInitials);
    usedInitials.add(initials);
    return { ...player, initials, shortName: getShortName(player.name, similarNames) };
  });
  return sortBy(sortedPlayers, [({ name }): number => allNames.indexOf(name)]);
}
