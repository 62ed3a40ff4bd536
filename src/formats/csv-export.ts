import { unparse } from 'papaparse';

import type { Game } from '@/domain/game';
import { MAX_GAME_FILE_MEGABYTES } from '@/domain/limits';
import type { PlayerId } from '@/domain/player';
import type { Round } from '@/domain/round';
import { numberRounds } from '@/domain/round-numbering';
import { getSeatedPlayerIds } from '@/domain/seating';

import { CSV_DETAIL_COLUMNS, escapeCsvName } from './csv-cells';
import { type EncodedFile, encodeTextFile } from './file-size';
import type { GetProfile } from './game-payload';

type Cell = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';

export function encodeGameCsv(game: Game, getProfile: GetProfile): EncodedFile {
  const playerIds = getSeatedPlayerIds(game.seats);
  const getNameCell = (playerId: PlayerId | null): Cell =>
    playerId && escapeCsvName(getProfile(playerId).name);
  const getDeclarationCells = (round: Round): Cell[] =>
    round.kind === 'passed' || round.kind === 'penalty'
      ? [null, round.kind, null, null, null]
      : [
          getNameCell(round.takerId),
          round.contract,
          getNameCell(round.partnerId),
          round.oudlers,
          round.takerPoints,
        ];

  const header = [...CSV_DETAIL_COLUMNS, ...playerIds.map(getNameCell)];
  const rows = numberRounds(game.rounds).map(({ round, roundNumber }) => [
    round.kind === 'penalty' ? null : roundNumber,
    getNameCell(round.dealerPlayerId),
    ...getDeclarationCells(round),
    ...playerIds.map((playerId) => round.deltas[playerId] ?? null),
  ]);
  // French spreadsheets also split on semicolons.
  const text = unparse([header, ...rows], { quotes: (cell) => String(cell).includes(';') });
  return encodeTextFile(`${BYTE_ORDER_MARK}${text}\r\n`, MAX_GAME_FILE_MEGABYTES);
}
