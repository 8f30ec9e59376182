import dayjs from "dayjs";
import { colors } from "../../constants/theme";
import { markup } from "./markup";

// An iPhone's print engine may neither repeat a table's header nor keep a row whole, but it does keep a block whole.
// So a long table is printed as blocks, each with its header. Three fit on a page.
const ROWS_IN_A_BLOCK = 12;

const STYLES = markup`
  @page { margin: 40pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9pt/1.25 -apple-system, Roboto, sans-serif; color: ${colors.heading}; overflow-wrap: break-word; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.accent}; }
  .firm { font-size: 10pt; font-weight: 700; color: ${colors.accent}; }
  h1 { margin: 3pt 0; font-size: 20pt; }
  .subtitle { margin-bottom: 2pt; font-size: 11pt; }
  h2 { padding: 12pt 0 4pt; font-size: 12pt; }
  .note { font-size: 8pt; font-weight: 400; color: ${colors.secondary}; }
  h2 .note { margin-left: 4pt; }
  .notice { padding-top: 12pt; font-size: 11pt; font-weight: 700; }
  .figures { display: flex; gap: 8pt; padding-top: 12pt; }
  .figures div { flex: auto; padding: 8pt; border: 0.5pt solid ${colors.cardBorder}; border-radius: 6pt; }
  .figures strong { display: block; font-size: 14pt; white-space: nowrap; }
  section { padding-top: 4pt; break-inside: avoid; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 2.25pt 4pt; border-bottom: 0.5pt solid ${colors.cardBorder}; text-align: left; vertical-align: top; }
  th { font-size: 8pt; color: ${colors.label}; background: ${colors.divider}; }
  .figure { text-align: right; font-variant-numeric: tabular-nums; }
  .total td { border-top: 1pt solid ${colors.label}; border-bottom: 0; font-weight: 700; }`;

// A column's width is a percent of the page. Those without one share what is left.
export function textColumn(title, width) {
  return { title, width, kind: "text" };
}

export function figureColumn(title, width = 18) {
  return { title, width, kind: "figure" };
}

function headerOf(columns) {
  const cellOf = ({ title, width, kind }) =>
    markup`<th class="${kind}" style="width: ${width ? `${width}%` : "auto"}">${title}</th>`;
  return markup`<thead><tr>${columns.map(cellOf)}</tr></thead>`;
}

function cellsOf(values, columns) {
  return values.map((value, index) => markup`<td class="${columns[index].kind}">${value}</td>`);
}

// `rows` and the optional `total` hold one text for each column.
export function table({ title, note, columns, rows, total, emptyText }) {
  const heading = markup`<h2>${title} <span class="note">${note}</span></h2>`;
  const blockCount = Math.max(1, Math.ceil(rows.length / ROWS_IN_A_BLOCK));

  return Array.from({ length: blockCount }, (_, block) => {
    const blockRows = rows.slice(block * ROWS_IN_A_BLOCK, (block + 1) * ROWS_IN_A_BLOCK);
    return markup`
      <section>
        ${block === 0 && heading}
        <table>
          ${headerOf(columns)}
          <tbody>
            ${blockRows.map((row) => markup`<tr>${cellsOf(row, columns)}</tr>`)}
            ${rows.length === 0 && markup`<tr><td class="note" colspan="${columns.length}">${emptyText}</td></tr>`}
            ${block === blockCount - 1 && total && markup`<tr class="total">${cellsOf(total, columns)}</tr>`}
          </tbody>
        </table>
      </section>`;
  });
}

export function keyFigures(figures) {
  const tileOf = ({ label, value, note }) =>
    markup`<div><p class="note">${label}</p><strong>${value}</strong><p class="note">${note}</p></div>`;
  return markup`<div class="figures">${figures.map(tileOf)}</div>`;
}

export function notice(text) {
  return markup`<p class="notice">${text}</p>`;
}

// A document is read long after it is made, so its dates are spelled out with their year.
export function documentHtml({ firmName, title, kind, period, fetchedAt, parts }) {
  const [from, to] = [period.from, period.to].map((day) => dayjs(day).format("D MMMM YYYY"));

  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${kind}: ${title}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <header>
          <p class="firm">${firmName}</p>
          <h1>${title}</h1>
          <p class="subtitle">${kind} · ${from} to ${to}</p>
          <p class="note">From Fieldpace, as of ${dayjs(fetchedAt).format("D MMMM YYYY, HH:mm")}</p>
        </header>
        ${parts}
      </body>
    </html>`.source;
}
