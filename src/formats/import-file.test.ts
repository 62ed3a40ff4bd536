import { encodeText } from '@test/format-helpers';

import { unwrapResult } from '@/domain/result';

import { decodeImportFile } from './import-file';

const MEGABYTE = 1024 * 1024;
const SHEET = 'Camille,Hugo,Léo\n100,-50,-50\n';

test.each([
  ['no bytes', 'emptyFile', encodeText('')],
  ['a byte order mark and whitespace', 'emptyFile', encodeText('\uFEFF \n')],
  ['Latin-1', 'fileNotUtf8', Buffer.from(SHEET, 'latin1')],
  ['UTF-16', 'fileNotUtf8', Buffer.from(`\uFEFF${SHEET}`, 'utf16le')],
  ['JSON of another app', 'unknownFile', encodeText('{"name":"other"}')],
  ['a game file of version 2', 'fileTooNew', encodeText('{"format":"tarot-game","v":2}')],
  ['a backup of version 2', 'fileTooNew', encodeText('{"format":"tarot-backup","v":2}')],
  ['text before a backup', 'damagedFile', encodeText('Hello\n{"format":"tarot-backup","v":1}')],
  ['prose', 'csvHeaderMissing', encodeText('Bread, milk, eggs\n')],
])('decodeImportFile refuses %s with %s', async (_description, kind, bytes) => {
  expect((await decodeImportFile(bytes)).error).toEqual({ kind });
});

test.each([
  ['CSV', 2, SHEET],
  ['game file', 2, '{"format":"tarot-game","t":"tarot-backup"}'],
  ['backup', 25, '{"format":"tarot-backup"}'],
])('decodeImportFile returns fileTooLarge for a %s over %i MB', async (_format, limit, text) => {
  const result = await decodeImportFile(encodeText(text.padEnd(limit * MEGABYTE + 1)));

  expect(result.error).toEqual({ kind: 'fileTooLarge', limit });
});

test('decodeImportFile accepts a CSV of exactly 2 MB', async () => {
  const result = await decodeImportFile(encodeText('A,B,C\n2,-1,-1\n'.padEnd(2 * MEGABYTE)));

  expect(unwrapResult(result).kind).toBe('csv');
});
