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
  return players.map((player) => {
    const firstLetter = getFirstLetter(player.name);
    const hasCollision =
      firstLetters.indexOf(firstLetter) !== firstLetters.lastIndexOf(firstLetter);
    const candidates = hasCollision ? listAbbreviations(player.name) : [];
    const initials =
      candidates.find((candidate) => !usedInitials.has(candidate)) ??
      createFallbackInitials(firstLetter, usedInitials);
    usedInitials.add(initials);
    return { ...player, initials };
  });
}
