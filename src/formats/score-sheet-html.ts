import { range } from 'es-toolkit/math';
import { escape } from 'es-toolkit/string';

/** Every string is plain text, already translated and formatted. */
export interface PrintableSheet {
  language: string;
  title: string;
  subtitle: string;
  ranking: { rank: string; name: string; total: string; isWinner: boolean }[];
  totalLabel: string;
  columns: { name: string; total: string }[];
  rows: { roundLabel: string; description: string; cells: { score: string; isTaker: boolean }[] }[];
}

const COLUMNS_PER_TABLE = 8;

const STYLE_SHEET = `
  @page { margin: 14mm; }
  body { margin: 0; color: #1C2420; font: 10pt -apple-system, Roboto, sans-serif; -webkit-print-color-adjust: exact; }
  h1 { margin: 0; color: #14573F; font: 600 24pt Georgia, serif; }
  p { margin: 2pt 0 12pt; color: #5F675F; }
  ol { display: flex; flex-wrap: wrap; gap: 6pt; margin: 0; padding: 0; list-style: none; }
  li { padding: 6pt 10pt; border: 1px solid #E0D9C8; border-radius: 8pt; }
  li b { display: block; font: 600 14pt Georgia, serif; }
  .winner { border-color: #C9A040; background: #F8EDCF; }
  table { width: 100%; margin-top: 16pt; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; border-bottom: 1px solid #E0D9C8; text-align: right; }
  th { max-width: 50pt; border-bottom: 2px solid #14573F; font-size: 9pt; overflow-wrap: break-word; }
  .label { color: #5F675F; font-size: 8.5pt; text-align: left; }
  .taker { background: #ECE6D8; font-weight: 700; }
  .total td { border-top: 2px solid #14573F; border-bottom: 0; font-size: 11pt; font-weight: 700; }
`;

/** The only function that puts text into the document. */
function renderText(tagName: string, text: string, className = ''): string {
  return `<${tagName} class="${className}">${escape(text)}</${tagName}>`;
}

function renderTable({ columns, rows, totalLabel }: PrintableSheet, startIndex: number): string {
  const endIndex = startIndex + COLUMNS_PER_TABLE;
  const visibleColumns = columns.slice(startIndex, endIndex);
  const nameCells = visibleColumns.map(({ name }) => renderText('th', name)).join('');
  const totalCells = visibleColumns.map(({ total }) => renderText('td', total)).join('');
  const bodyRows = rows.map(({ roundLabel, description, cells }) => {
    const labelCells =
      renderText('td', roundLabel, 'label') + renderText('td', description, 'label');
    const scoreCells = cells
      .slice(startIndex, endIndex)
      .map(({ score, isTaker }) => renderText('td', score, isTaker ? 'taker' : ''));
    return `<tr>${labelCells}${scoreCells.join('')}</tr>`;
  });
  const totalRow = `<tr class="total"><td></td>${renderText('td', totalLabel, 'label')}${totalCells}</tr>`;
  return `<table><thead><tr><th colspan="2"></th>${nameCells}</tr></thead><tbody>${bodyRows.join('')}${totalRow}</tbody></table>`;
}

export function renderScoreSheetHtml(sheet: PrintableSheet): string {
  const rankingItems = sheet.ranking.map(
    ({ rank, name, total, isWinner }) =>
      `<li class="${isWinner ? 'winner' : ''}">${renderText('span', `${rank} · ${name}`)}${renderText('b', total)}</li>`,
  );
  const tables = range(0, sheet.columns.length, COLUMNS_PER_TABLE).map((startIndex) =>
    renderTable(sheet, startIndex),
  );
  return `<!DOCTYPE html>
<html lang="${escape(sheet.language)}">
<head><meta charset="utf-8">${renderText('title', sheet.title)}<style>${STYLE_SHEET}</style></head>
<body>${renderText('h1', sheet.title)}${renderText('p', sheet.subtitle)}<ol>${rankingItems.join('')}</ol>${tables.join('')}</body>
</html>`;
}
