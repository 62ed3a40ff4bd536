import type { Round } from './round';

/** A penalty is stored among the rounds, but players neither count nor number it as one. */
export function isPlayedRound({ kind }: Pick<Round, 'kind'>): boolean {
  return kind !== 'penalty';
}

export function countPlayedRounds(rounds: readonly Round[]): number {
  return rounds.filter(isPlayedRound).length;
}

export function getRoundNumber(rounds: readonly Round[], roundIndex: number): number {
  return getNextRoundNumber(rounds.slice(0, roundIndex));
}

/** A penalty gets the number of the round that it precedes. */
export function numberRounds(rounds: readonly Round[]): { round: Round; roundNumber: number }[] {
  let nextRoundNumber = 1;
  return rounds.map((round) => {
    const roundNumber = nextRoundNumber;
    nextRoundNumber += isPlayedRound(round) ? 1 : 0;
    return { round, roundNumber };
  });
}

export function getNextRoundNumber(rounds: readonly Round[]): number {
  return countPlayedRounds(rounds) + 1;
}
