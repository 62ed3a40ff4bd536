import { range } from 'es-toolkit/math';

import { unwrapResult } from '@/domain/result';

import { decodeScoreSheet } from './csv-import';

const HEADER = 'round,dealer,taker,contract,partner,oudlers,points,Camille,Hugo,Léo';
const FIRST_ROW = '1,Camille,Hugo,garde,,2,40.5,52,-104,52';
const SECOND_ROW = '2,Hugo,Léo,gardeSans,,3,36,-100,-100,200';
const EXPORT = joinLines(HEADER, FIRST_ROW, SECOND_ROW);
const EXPECTED_SCORES = [
  [52, -104, 52],
  [-100, -100, 200],
];

function joinLines(...lines: string[]) {
  return lines.join('\n');
}

function readScores(text: string) {
  const { players, rows } = unwrapResult(decodeScoreSheet(text));
  return rows.map(({ scores }) => players.map(({ id }) => scores[id] ?? null));
}

describe('an export that a spreadsheet has saved again', () => {
  test.each([
    ['no change', EXPORT],
    ['semicolons and decimal commas', EXPORT.replaceAll(',', ';').replace('.', ',')],
    ['quoted decimal commas', EXPORT.replace('40.5', '"40,5"')],
    ['tabs', EXPORT.replaceAll(',', '\t')],
    ['CRLF', EXPORT.replaceAll('\n', '\r\n')],
    ['CR', EXPORT.replaceAll('\n', '\r')],
    ['an upper-case header', joinLines(HEADER.toUpperCase(), FIRST_ROW, SECOND_ROW)],
    ['upper-case cells', joinLines(HEADER, FIRST_ROW.toUpperCase(), SECOND_ROW.toUpperCase())],
    ['padding', EXPORT.replaceAll(',', ' ,\u00A0')],
    ['empty rows', joinLines('', HEADER, ',,,', FIRST_ROW, '', SECOND_ROW, ',,,', '')],
    ['empty columns', EXPORT.replace(/^.*$/gm, ',$&,,')],
    ['a title row', joinLines('Tarot, chez Léo, samedi', EXPORT)],
    [
      'French names',
      EXPORT.replace('round,dealer,taker', 'Donne,Donneur,Preneur').replace(
        'gardeSans',
        'Garde sans',
      ),
    ],
    ['a total row', joinLines(EXPORT, 'Total,,,,,,,-48,-204,252')],
    ['a total label beside the scores', joinLines(EXPORT, ',,,,,,Totaux :,-48,-204,252')],
    ['an unlabelled total row', joinLines(EXPORT, ',,,,,,,-48,-204,252')],
    ['summed oudlers and points', joinLines(EXPORT, 'Total,,,,,5,76.5,-48,-204,252')],
    [
      'a total row under the header',
      joinLines(HEADER, 'Total,,,,,,,-48,-204,252', FIRST_ROW, SECOND_ROW),
    ],
    ['a subtotal row', joinLines(HEADER, FIRST_ROW, 'Sous-total,,,,,,,52,-104,52', SECOND_ROW)],
    ['unused numbered rows', joinLines(HEADER, '0', FIRST_ROW, SECOND_ROW, '3', '4')],
    [
      'a text column',
      joinLines(`${HEADER},Status`, `${FIRST_ROW},checked`, `${SECOND_ROW},checked`),
    ],
    [
      'a note that starts with "Total"',
      joinLines(`${HEADER},Notes`, FIRST_ROW, `${SECOND_ROW},Total fiasco`),
    ],
  ])('has the same rounds with %s', (_description, text) => {
    const { rows } = unwrapResult(decodeScoreSheet(text));

    expect(rows.map(({ details, scores }) => ({ ...details, scores }))).toEqual([
      {
        dealerPlayerId: 'seat-0',
        takerId: 'seat-1',
        contract: 'garde',
        partnerId: null,
        oudlers: 2,
        takerPoints: 40.5,
        scores: { 'seat-0': 52, 'seat-1': -104, 'seat-2': 52 },
      },
      {
        dealerPlayerId: 'seat-1',
        takerId: 'seat-2',
        contract: 'gardeSans',
        partnerId: null,
        oudlers: 3,
        takerPoints: 36,
        scores: { 'seat-0': -100, 'seat-1': -100, 'seat-2': 200 },
      },
    ]);
  });
});

describe('a plain sheet', () => {
  test.each([
    ['only player columns', 'A,B,C\n52,-104,52\n-100,-100,200'],
    ['an untitled round column', ',A,B,C\n1,52,-104,52\n2,-100,-100,200'],
    ['signs and zero decimals', 'A;B;C\n+52;−104;52,00\n-100.0;-100;200'],
    ['a checksum column', 'A,B,C,Total\n52,-104,52,0\n-100,-100,200,0'],
    ['a date column', 'Date,A,B,C\n09/01/2027,52,-104,52\n09/01/2027,-100,-100,200'],
    ['a last row equal to the column sums', 'A,B,C\n52,-104,52\n-100,-100,200\n-48,-204,252'],
    ['a total label in a player column', 'A,B,C\n52,-104,52\n-100,-100,200\nTotal,-204,252'],
    ['a total label above the totals', 'A,B,C\n52,-104,52\n-100,-100,200\nTotal\n-48,-204,252'],
    [
      'a total that repeats the running totals',
      ',A,B,C\n,52,-104,52\n,-100,-100,200\nTotal,-100,-100,200',
    ],
    ['a player named Total', 'A,B,Total\n52,-104,52\n-100,-100,200'],
    ['a taker whose name starts with "sum"', 'Taker,A,B,Sumi\nB,52,-104,52\nSUMI,-100,-100,200'],
  ])('is read with %s', (_description, text) => {
    expect(readScores(text)).toEqual(EXPECTED_SCORES);
  });

  test.each(['', '-', '–', '/'])('has no score for the cell "%s"', (cell) => {
    expect(readScores(`A,B,C,D\n100,${cell},-50,-50`)).toEqual([[100, null, -50, -50]]);
  });

  test('accepts a space as the thousands separator', () => {
    expect(readScores('A;B;C\n-1\u202F248;624;624')).toEqual([[-1248, 624, 624]]);
  });

  test.each([
    ['a round number', '#,A,B,C\n1,2,-1,-1\n2,2,-1,-1'],
    ['a taker', 'Taker,A,B,C\nA,2,-1,-1\nA,2,-1,-1'],
  ])('keeps a last row that equals the column sums and has %s', (_description, text) => {
    expect(readScores(text)).toHaveLength(2);
  });
});

test.each([
  [true, 'A,B,C\n2,-1,-1'],
  [false, EXPORT],
])('isPlain is %s according to the contract column', (expected, text) => {
  expect(unwrapResult(decodeScoreSheet(text)).isPlain).toBe(expected);
});

test('totalRowNumber counts the title row and empty rows', () => {
  const text = joinLines('Tarot', '', EXPORT, '', 'Total,,,,,,,-48,-204,252');

  expect(unwrapResult(decodeScoreSheet(text)).totalRowNumber).toBe(7);
});

describe('errors', () => {
  test.each([
    ['csvUnknownPlayer', 'Zoé', '3,Zoé,Hugo,garde,,2,41,-50,100,-50'],
    ['csvUnknownContract', 'belote', '3,Léo,Hugo,belote,,2,41,-50,100,-50'],
    ['csvInvalidOudlers', '4', '3,Léo,Hugo,garde,,4,41,-50,100,-50'],
    ['csvInvalidPoints', '41.2', '3,Léo,Hugo,garde,,2,41.2,-50,100,-50'],
    ['csvInvalidScore', '-50.5', '3,Léo,Hugo,garde,,2,41,-50.5,101,-50.5'],
    ['csvInvalidScore', '1,000', '3,Léo,Hugo,garde,,2,41,-500,"1,000",-500'],
    ['csvInvalidScore', '1.25E+03', '3,Léo,Hugo,garde,,2,41,-624,1.25E+03,-624'],
    ['csvInvalidScore', '#REF!', '3,Léo,Hugo,garde,,2,41,#REF!,100,-50'],
  ])('%s names the row and the value %s', (kind, value, row) => {
    expect(decodeScoreSheet(joinLines(EXPORT, '', row)).error).toEqual({
      kind,
      rowNumber: 5,
      value,
    });
  });

  test.each([
    ['(50)', 'A,B,C,D\n150,(50),(50),(50)\n(30),90,(30),(30)'],
    ['abc', 'A,B,C\n100,abc,-50'],
  ])('csvInvalidScore names %s in the first row of scores', (value, text) => {
    expect(decodeScoreSheet(text).error).toEqual({ kind: 'csvInvalidScore', rowNumber: 2, value });
  });

  test.each([
    ['no header', '2,-1,-1\n4,-2,-2', { kind: 'csvHeaderMissing' }],
    ['2 players', 'round,A,B\n1,5,-5', { kind: 'csvHeaderMissing' }],
    ['a repeated name', 'Léo,LÉO,C\n2,-1,-1', { kind: 'repeatedImportedName', name: 'LÉO' }],
    [
      'a name of 21 code points',
      `${'a'.repeat(21)},B,C\n2,-1,-1`,
      { kind: 'invalidImportedName', name: 'a'.repeat(21) },
    ],
    [
      'an incorrect total',
      joinLines(EXPORT, 'Total,,,,,,,-48,-200,248'),
      { kind: 'csvWrongTotal', rowNumber: 4 },
    ],
    [
      'an unclosed quote in a note',
      'A,B,C,Notes\n2,-1,-1\n4,-2,-2,"close\n8,-4,-4',
      { kind: 'csvUnbalancedQuote', rowNumber: 3 },
    ],
    [
      '33 players',
      joinLines(
        range(33)
          .map((index) => `P${index}`)
          .join(),
        '1,-1',
      ),
      { kind: 'tooManySeats', limit: 32 },
    ],
    ['5,001 rounds', `A,B,C${'\n2,-1,-1'.repeat(5001)}`, { kind: 'tooManyRounds', limit: 5000 }],
  ])('a sheet with %s is refused', (_description, text, expectedError) => {
    expect(decodeScoreSheet(text).error).toEqual(expectedError);
  });
});
