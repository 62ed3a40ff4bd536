import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTotalsByName, replaceIdsWithNames } from '@test/format-helpers';

import { PLAYER_COLORS } from '@/domain/player';
import { unwrapResult } from '@/domain/result';

import { decodeGameCode } from './game-code';
import { decodeImportFile } from './import-file';
import { convertScoreSheet } from './score-sheet-conversion';

// Users keep version 1 files. If a test here fails, fix the decoder, not the fixture or the literal.

const OFFICIAL_RULES = {
  base: 25,
  multipliers: { petite: 1, pousse: 1.5, garde: 2, gardeSans: 4, gardeContre: 6 },
  thresholds: { 0: 56, 1: 51, 2: 41, 3: 36 },
  petitBonus: 10,
  poignee: { simple: 20, double: 30, triple: 40 },
  chelem: { announcedMade: 400, unannouncedMade: 200, announcedFailed: -200, defense: -200 },
  pousseEnabled: false,
  pousseFactor: 2,
  miseryEnabled: false,
  miseryValue: 10,
  maxDealtPlayerCount: 5,
  pousseContractEnabled: false,
  marginRoundingStep: 1,
  scoringMethod: 'multiplier',
  contractValues: { petite: 10, pousse: 20, garde: 40, gardeSans: 80, gardeContre: 160 },
};

const TOTALS = {
  '🃏 Zoé': 444,
  Camille: 781,
  Léo: -1352,
  '=1+1': 2505,
  'A, "B"': -1298,
  Total: -1080,
};

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../test/fixtures/v1', fileName));
}

async function decodeFixture(fileName: string) {
  return unwrapResult(await decodeImportFile(readFixture(fileName)));
}

async function decodeCodeFixture() {
  return unwrapResult(decodeGameCode(readFixture('game-code.txt').toString()));
}

async function decodeGameFileFixture() {
  return (await decodeFixture('game-file.json')).transfer;
}

async function decodeFirstBackupGame() {
  const { games, players } = (await decodeFixture('backup.json')).backup;
  return { game: games[0], players };
}

describe.each([
  ['game-code.txt', decodeCodeFixture],
  ['game-file.json', decodeGameFileFixture],
  ['the first game of backup.json', decodeFirstBackupGame],
])('%s', (_description, decodeTransfer) => {
  test('has the recorded totals', async () => {
    expect(getTotalsByName(await decodeTransfer())).toEqual(TOTALS);
  });

  test('has the recorded details, dealer and seats', async () => {
    expect(replaceIdsWithNames(await decodeTransfer())).toMatchObject({
      id: '83779ccd-475a-496f-8bb2-fc053d057f1d',
      createdAt: 1799521200000,
      title: 'Chez Léo',
      endCondition: { kind: 'roundCount', value: 20 },
      status: 'inProgress',
      dealerPlayerId: 'Léo',
      seats: [
        { playerId: '🃏 Zoé', state: 'active' },
        { playerId: 'Camille', state: 'active' },
        { playerId: 'Léo', state: 'active' },
        { playerId: '=1+1', state: 'paused' },
        { playerId: 'A, "B"', state: 'removed' },
        { playerId: 'Total', state: 'active' },
      ],
    });
  });

  test('has the recorded rule revisions, whatever DEFAULT_RULE_SET becomes', async () => {
    expect((await decodeTransfer()).game.ruleSetRevisions).toEqual([
      OFFICIAL_RULES,
      { ...OFFICIAL_RULES, pousseEnabled: true, miseryEnabled: true, pousseContractEnabled: true },
      {
        ...OFFICIAL_RULES,
        thresholds: { 0: 56, 1: 51, 2: 46, 3: 36 },
        maxDealtPlayerCount: 4,
        marginRoundingStep: 5,
        scoringMethod: 'fixedValue',
      },
    ]);
  });

  test('has the recorded rounds, which use every index of every domain array', async () => {
    expect(replaceIdsWithNames(await decodeTransfer()).rounds).toMatchObject([
      {
        contract: 'garde',
        oudlers: 1,
        petitAuBout: 'attack',
        poigneeAttack: 'none',
        chelem: 'none',
      },
      { contract: 'petite', oudlers: 0, petitAuBout: 'none', chelem: 'defense' },
      { contract: 'gardeSans', oudlers: 3, poigneeAttack: 'triple', chelem: 'announcedMade' },
      {
        contract: 'gardeContre',
        oudlers: 2,
        takerPoints: 40.5,
        petitAuBout: 'defense',
        poigneeDefense: 'simple',
        secondPoignee: 'double',
      },
      { takerId: 'Total', partnerId: null, chelem: 'announcedFailed' },
      { kind: 'passed', deadPlayerIds: ['Camille'], createdAt: new Date(2027, 0, 10).getTime() },
      { kind: 'penalty', dealerPlayerId: 'Léo', penalizedPlayerId: '=1+1', penaltyAmount: 15 },
      {
        contract: 'pousse',
        dealerPlayerId: 'Léo',
        pousseMultiplier: 2,
        miseres: ['=1+1', '=1+1', 'A, "B"'],
      },
      { dealerPlayerId: '=1+1', deadPlayerIds: ['Total'], chelem: 'unannouncedMade' },
      { ruleSetRevisionId: 2, createdAt: new Date(2027, 0, 16, 5).getTime() },
      { kind: 'imported', dealerPlayerId: null, takerId: null, contract: null },
      { kind: 'imported', dealerPlayerId: 'Camille', takerId: 'Total', takerPoints: 45 },
    ]);
  });
});

test('PLAYER_COLORS starts with the colours that version 1 indexes', () => {
  expect(PLAYER_COLORS.slice(0, 12)).toEqual([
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
  ]);
});

test('game.csv has the recorded totals', async () => {
  const { sheet } = await decodeFixture('game.csv');

  const transfer = unwrapResult(convertScoreSheet(sheet, { rowMode: 'deltas', createdAt: 0 }));

  expect(getTotalsByName(transfer)).toEqual(TOTALS);
});

describe('backup.json', () => {
  test('has the recorded settings', async () => {
    expect((await decodeFixture('backup.json')).backup.settings).toEqual({
      language: 'fr',
      theme: 'burgundy',
      darkMode: 'on',
      defaultRules: { ...OFFICIAL_RULES, base: 20, miseryEnabled: true },
      dealDirection: 'counterclockwise',
      pointsMode: 'margin',
      scoreboardMode: 'runningTotals',
    });
  });

  test('has the exact time of a round', async () => {
    const { game } = await decodeFirstBackupGame();

    expect(game.rounds[0].createdAt).toBe(Date.parse('2027-01-09T20:10'));
  });

  test('has an archived profile', async () => {
    expect((await decodeFixture('backup.json')).backup.players[6]).toEqual({
      id: '6a15f16c-98c6-4f59-8754-bc9b68155ebc',
      name: '007',
      color: '#5B7A1E',
      archived: true,
      createdAt: 1799434800006,
    });
  });

  test('has a finished game that was imported from another phone', async () => {
    expect((await decodeFixture('backup.json')).backup.games[1]).toMatchObject({
      id: '84bed9a0-2f07-4629-89d5-b1fe0091e153',
      sourceGameId: 'f20daae4-abc8-4714-89ce-36ac71f027c0',
      status: 'finished',
      endCondition: { kind: 'targetScore', value: 100 },
    });
  });
});
