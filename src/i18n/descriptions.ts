import { compact, countBy } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import type { Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { type Contract, type Lineup, listPoignees, type RoundInput } from '@/domain/round';
import { countPlayedRounds } from '@/domain/round-numbering';
import type { RuleSet } from '@/domain/rule-set';
import {
  type ContractOutcome,
  type ContractScoringInput,
  findContractOutcome,
} from '@/domain/scoring';

import { type Formatters, joinNames } from './formatters';

type GetNamedPlayer = (playerId: PlayerId) => { name: string };

/** "won by 6" */
export function describeMargin(t: TFunction, outcome: ContractOutcome): string {
  if (outcome.pointMargin === 0) {
    return t('tarot.wonExactly');
  }
  return t(outcome.isWon ? 'tarot.wonBy' : 'tarot.lostBy', { margin: outcome.announcedMargin });
}

/** "Garde won by 6" */
export function describeContract(
  t: TFunction,
  contract: Contract,
  outcome: ContractOutcome | null,
): string {
  const contractName = t(`tarot.contracts.${contract}`);
  return outcome ? `${contractName} ${describeMargin(t, outcome)}` : contractName;
}

/** "×2", or "40" with fixed contract values. */
export function describeContractValue(
  { formatNumber }: Formatters,
  contract: Contract,
  rules: RuleSet,
): string {
  return rules.scoringMethod === 'fixedValue'
    ? formatNumber(rules.contractValues[contract])
    : `×${formatNumber(rules.multipliers[contract])}`;
}

/** "Dead: Inès, Léo", or `null` when `deadPlayerIds` is empty. */
export function describeDeadPlayers(
  t: TFunction,
  deadPlayerIds: PlayerId[],
  getPlayer: GetNamedPlayer,
): string | null {
  return deadPlayerIds.length === 0
    ? null
    : t('tarot.deadPlayers', {
        count: deadPlayerIds.length,
        names: joinNames(deadPlayerIds.map(getPlayer)),
      });
}

/** "Inès deals · Dead: Inès" */
export function describeLineup(t: TFunction, lineup: Lineup, getPlayer: GetNamedPlayer): string {
  return compact([
    t('tarot.dealerDeals', { name: getPlayer(lineup.dealerPlayerId).name }),
    describeDeadPlayers(t, lineup.deadPlayerIds, getPlayer),
  ]).join(' · ');
}

/** "Garde won by 6, taken by Inès, with Margot" */
export function describeRound(
  t: TFunction,
  round: RoundInput,
  rules: RuleSet,
  getPlayer: GetNamedPlayer,
): string {
  if (round.kind === 'passed') {
    return t('tarot.allPassed');
  }
  if (round.kind === 'penalty') {
    const { name } = getPlayer(round.penalizedPlayerId);
    return `${t('tarot.penalty')}, ${t('roundEntry.penalty.summary', { name, amount: round.penaltyAmount })}`;
  }
  return compact([
    round.contract
      ? describeContract(t, round.contract, findContractOutcome(round, rules))
      : t('tarot.importedRound'),
    round.takerId && t('tarot.takenBy', { name: getPlayer(round.takerId).name }),
    round.partnerId && t('tarot.withPartner', { name: getPlayer(round.partnerId).name }),
  ]).join(', ');
}

/** One phrase per bonus, such as "Simple poignée" or "Misère (Inès)". */
export function describeBonuses(
  t: TFunction,
  round: ContractScoringInput,
  rules: RuleSet,
  getPlayer: GetNamedPlayer,
): string[] {
  const misereCounts = countBy(rules.miseryEnabled ? round.miseres : [], (playerId) => playerId);
  return compact([
    round.petitAuBout !== 'none' && t(`roundEntry.breakdown.petit.${round.petitAuBout}`),
    ...listPoignees(round).map((poignee) => t(`tarot.poigneeNames.${poignee}`)),
    round.chelem !== 'none' && t(`tarot.chelemNames.${round.chelem}`),
    ...Object.entries(misereCounts).map(
      ([playerId, count]) =>
        `${t(count > 1 ? 'roundEntry.doubleMisere' : 'tarot.misere')} (${getPlayer(playerId).name})`,
    ),
  ]);
}

/** "11 rounds" */
export function describeRoundCount(t: TFunction, { rounds }: Game): string {
  return t('common.roundCount', { count: countPlayedRounds(rounds) });
}

/** "Round 12", or "Penalty". */
export function getRoundTitle(t: TFunction, { kind }: RoundInput, roundNumber: number): string {
  return kind === 'penalty' ? t('tarot.penalty') : t('common.roundNumber', { roundNumber });
}

/** "5 players · 11 rounds" */
export function describeGameSize(t: TFunction, game: Game): string {
  return `${t('common.playerCount', { count: game.seats.length })} · ${describeRoundCount(t, game)}`;
}
