import { range } from 'es-toolkit/math';

import { type PrintableSheet, renderScoreSheetHtml } from './score-sheet-html';

function buildSheet(text: string, columnCount = 1): PrintableSheet {
  return {
    language: 'en',
    title: text,
    subtitle: text,
    ranking: [{ rank: text, name: text, total: text, isWinner: true }],
    totalLabel: text,
    columns: range(columnCount).map(() => ({ name: text, total: text })),
    rows: [
      {
        roundLabel: text,
        description: text,
        cells: range(columnCount).map(() => ({ score: text, isTaker: true })),
      },
    ],
  };
}

test('renderScoreSheetHtml escapes <b> in each of its 12 text positions', () => {
  const html = renderScoreSheetHtml(buildSheet('<b>&'));

  expect(html.match(/&lt;b&gt;&amp;/g)).toHaveLength(12);
  expect(html).not.toContain('<b>');
});

test('renderScoreSheetHtml splits 10 columns into tables of 8 and 2', () => {
  const tables = renderScoreSheetHtml(buildSheet('text', 10)).match(/<table>.*?<\/table>/g);

  expect(tables.map((table) => table.match(/class="taker"/g).length)).toEqual([8, 2]);
});
