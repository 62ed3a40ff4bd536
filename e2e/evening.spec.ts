import { expect } from '@playwright/test';

import type { AppDriver, RoundFields } from './app-driver';
import { test } from './fixtures';

type EveningRound = (RoundFields & { bonuses?: Record<string, string> }) | 'passed';

// Each comment works out S, the amount that every defender pays.
const ROUNDS_WITH_FIVE_PLAYERS: EveningRound[] = [
  // (25 + 6) × 2 = 62
  { taker: 'Anne', contract: 'garde', partner: 'Bruno', oudlers: 2, points: 47 },
  // Corrected later to 54 points: 25 + 3 = 28
  { taker: 'Bruno', contract: 'petite', partner: 'Chloé', oudlers: 1, points: 45 },
  // (25 + 14) × 4 + 10 × 4 = 196
  {
    taker: 'Chloé',
    contract: 'gardeSans',
    partner: 'David',
    oudlers: 3,
    points: 50,
    bonuses: { 'Petit au bout': 'Attack' },
  },
  'passed',
  // −((25 + 1) × 2 + 20) = −72
  {
    taker: 'David',
    contract: 'garde',
    partner: 'Emma',
    oudlers: 2,
    points: 40.5,
    bonuses: { 'Attack’s poignée': 'Simple' },
  },
  // Alone: (25 + 4) × 6 = 174
  { taker: 'Emma', contract: 'gardeContre', partner: 'Emma', oudlers: 3, points: 40 },
];

const ROUNDS_WITH_SIX_PLAYERS: EveningRound[] = [
  // Bruno is dead. −(25 + 6) × 2 − 10 × 2 = −82
  {
    taker: 'Félix',
    contract: 'garde',
    partner: 'Anne',
    oudlers: 0,
    points: 50,
    bonuses: { 'Petit au bout': 'Defence' },
  },
  // Chloé is recorded as dead, corrected later to David. 25 + 30 = 55
  {
    taker: 'Anne',
    contract: 'petite',
    partner: 'Emma',
    oudlers: 2,
    points: 41,
    bonuses: { 'Defence’s poignée': 'Double' },
  },
  // David is dead. (25 + 55) × 2 + 200 = 360
  {
    taker: 'Bruno',
    contract: 'garde',
    partner: 'Félix',
    oudlers: 3,
    points: 91,
    bonuses: { Chelem: 'Made, unannounced' },
  },
];

const ROUNDS_WITHOUT_EMMA: EveningRound[] = [
  // −(25 + 11) × 2 = −72
  { taker: 'Chloé', contract: 'garde', partner: 'Anne', oudlers: 1, points: 40 },
  // 25 + 3 = 28
  { taker: 'David', contract: 'petite', partner: 'Bruno', oudlers: 1, points: 53.5 },
  // (25 + 9) × 4 = 136
  { taker: 'Félix', contract: 'gardeSans', partner: 'Chloé', oudlers: 2, points: 50 },
];

// Round     1    2    3    5    6     7     8    9    10   11   12
// Anne    124  −28 −196   72 −174   −82   110 −360   −72  −28 −136 = −770
// Bruno    62   56 −196   72 −174     ·   −55  720    72   28 −136 = +449
// Chloé   −62   28  392   72 −174    82   −55 −360  −144  −28  136 = −113
// David   −62  −28  196 −144 −174    82     ·    ·    72   56 −136 = −138
// Emma    −62  −28 −196  −72  696    82    55 −360                 = +115
// Félix                            −164   −55  360    72  −28  272 = +457
const EXPECTED_RANKING = [
  '1st, Félix, +457',
  '2nd, Bruno, +449',
  '3rd, Emma, +115',
  '4th, Chloé, −113',
  '5th, David, −138',
  '6th, Anne, −770',
];

async function startGame(app: AppDriver, names: string[]) {
  await app.tapButton('New game');
  await app.tapButton('New player');
  for (const name of names) {
    await app.fillField('Name', name);
    await app.page.keyboard.press('Enter');
  }
  await app.tapButton('Done');
  await app.tapButton('Start');
}

async function playRounds(app: AppDriver, rounds: EveningRound[]) {
  for (const round of rounds) {
    if (round === 'passed') {
      await app.tapButton('New round');
      await app.tapButton('All passed');
    } else {
      await app.fillRound(round);
      for (const [groupLabel, optionLabel] of Object.entries(round.bonuses ?? {})) {
        await app.tapButton('Details');
        await app.selectOption(groupLabel, optionLabel);
      }
    }
    await app.tapButton('Save');
  }
}

async function applySeatChanges(app: AppDriver, stageChanges: () => Promise<void>) {
  await app.tapButton('Manage players');
  await stageChanges();
  await app.tapButton('Apply');
  await app.tapButton('Confirm');
}

async function addSixthPlayer(app: AppDriver) {
  await app.tapButton('New player');
  await app.fillField('Name', 'Félix');
  await app.tapButton('Add');
  await app.tapButton('After Emma');
}

async function correctRounds(app: AppDriver) {
  await app.tapButton('Round 2');
  await app.typeOnKeypad(54);
  await app.tapButton('Save');

  await app.tapButton('Round 8');
  await app.tapButton(/^Round 8, Chloé deals/);
  await app.selectOption('Dead this round', 'Chloé', 'checkbox');
  await app.selectOption('Dead this round', 'David', 'checkbox');
  await app.tapButton('Apply');
  await app.tapButton('Save');
}

test('an evening from a fresh install ends on the independently calculated ranking', async ({
  app,
  page,
}) => {
  test.slow();
  await app.openUrl('/');

  await startGame(app, ['Anne', 'Bruno', 'Chloé', 'David', 'Emma']);
  await playRounds(app, ROUNDS_WITH_FIVE_PLAYERS);
  await applySeatChanges(app, () => addSixthPlayer(app));
  await playRounds(app, ROUNDS_WITH_SIX_PLAYERS);
  await applySeatChanges(app, () => app.tapButton('Pause Emma'));
  await playRounds(app, ROUNDS_WITHOUT_EMMA);
  await correctRounds(app);
  await expect(page.locator('body')).not.toHaveAttribute('data-unpersisted');
  await page.reload();
  await app.tapButton('Finish');
  await app.tapButton('Finish the game');

  await expect
    .poll(async () => (await app.getLabels(/^\d(st|nd|rd|th), /)).sort())
    .toEqual(EXPECTED_RANKING);
});
