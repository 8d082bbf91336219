// The printed logbook. It uses the system's fonts, which cover every script that the phone shows.
import { describeDateRange } from './DateRangeChip';
import { LOG_COLOUR_APPEARANCES } from '../../../styles/logEntryAppearances';
import { PALETTES } from '../../../styles/tokens';
import { getBusinessDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatters';
import { html } from '../../../utils/html';

const COLORS = PALETTES.light;
const STYLE = html`<style>
  @page {
    size: A4;
    margin: 16mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      10pt/1.45 -apple-system,
      Roboto,
      sans-serif;
    color: ${COLORS.textPrimary};
  }
  header {
    padding: 16pt 18pt;
    border-radius: 12pt;
    background: ${COLORS.brandDeep};
    color: ${COLORS.onBrand};
  }
  h1 {
    margin: 2pt 0;
    font-size: 22pt;
  }
  h2 {
    margin: 18pt 0 6pt;
    font-size: 13pt;
    break-after: avoid;
  }
  p {
    margin: 2pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 6pt 8pt;
    text-align: left;
    vertical-align: top;
    overflow-wrap: anywhere;
  }
  th {
    background: ${COLORS.brandTint};
    color: ${COLORS.brandForeground};
    font-size: 8.5pt;
  }
  td {
    border-bottom: 0.75pt solid ${COLORS.outline};
  }
  figure {
    display: inline-block;
    margin: 4pt 6pt 0 0;
  }
  img {
    height: 72pt;
    max-width: 110pt;
    object-fit: contain;
    border-radius: 5pt;
  }
  .body {
    white-space: pre-wrap;
  }
  .secondary {
    color: ${COLORS.textSecondary};
    font-size: 8.5pt;
  }
</style>`;

/** `columns` are `[heading, width in percent]`, and `rows` are arrays of cells. */
function renderTable(columns, rows) {
  const headings = columns.map(([text, width]) => html`<th style="width: ${width}%">${text}</th>`);
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderAppliances({ t, formatDate }, appliances) {
  const columns = [
    [t('vault.details.appliances'), 60],
    [t('vault.pdf.installed'), 20],
    [t('vault.pdf.warranty'), 20],
  ];
  const rows = appliances.map(({ kind, brand, model, installedOn, warrantyEndsOn }) => [
    html`<strong>${kind}</strong> ${brand} ${model}`,
    ...[installedOn, warrantyEndsOn].map((date) => date && formatDate(date, 'medium')),
  ]);
  return html`<h2>${t('vault.pdf.equipment')}</h2>
    ${renderTable(columns, rows)}`;
}

function buildEntryCells({ t, formatDate, formatCents }, entry, photoUris) {
  const { visit } = entry;
  const color = COLORS[`${LOG_COLOUR_APPEARANCES[entry.colour].tone}Foreground`];
  const photos = (visit?.photos ?? [])
    .filter(({ fileKey }) => fileKey in photoUris)
    .map(
      ({ fileKey, phase }) =>
        html`<figure>
          <img src="${photoUris[fileKey]}" alt="" />
          <figcaption class="secondary">${t(`common.phases.${phase}`)}</figcaption>
        </figure>`,
    );
  const category = joinParts(t(`vault.kinds.${entry.kind}`), t(`vault.colours.${entry.colour}`));
  return [
    html`<strong>${formatDate(entry.date, 'medium')}</strong>
      <p class="secondary" style="color: ${color}">${category}</p>`,
    html`<strong>${entry.title}</strong>
      <div class="body">${entry.body}</div>
      ${photos}`,
    visit
      ? html`${t('vault.pdf.approvedVisit')}
          <p class="secondary">${visit.crewName}</p>
          <p class="secondary">${visit.totalCents && formatCents(visit.totalCents)}</p>`
      : t('vault.pdf.ownerEntry'),
  ];
}

function describeSelection(texts, filters, entryCount) {
  const { t } = texts;
  return joinParts(
    t('vault.pdf.entryCount', { count: entryCount }),
    describeDateRange(texts, filters),
    filters.colour.map((colour) => t(`vault.colours.${colour}`)).join(', '),
    filters.search && t('vault.pdf.search', { search: filters.search }),
  );
}

/** `texts` holds `t` and the formatters. `photoUris` maps file keys to data URIs. */
export function buildLogbookHtml(texts, { property, ownerName, filters, entries, photoUris }) {
  const { t, formatDate } = texts;
  const columns = [
    [t('vault.fields.date'), 20],
    [t('vault.pdf.entry'), 56],
    [t('vault.pdf.source'), 24],
  ];
  const rows = entries.map((entry) => buildEntryCells(texts, entry, photoUris));
  const issueDate = formatDate(getBusinessDate(), 'medium');
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${joinParts(t('vault.pdf.title'), property.name)}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <strong>${joinParts('Jacaranda', t('vault.pdf.title'))}</strong>
          <h1>${property.name}</h1>
          <p>${joinParts(t(`properties.types.${property.type}`), property.address)}</p>
          <p>${t('vault.pdf.issued', { name: ownerName, date: issueDate })}</p>
        </header>
        ${property.appliances.length > 0 && renderAppliances(texts, property.appliances)}
        <h2>${t('vault.pdf.history')}</h2>
        <p class="secondary">${describeSelection(texts, filters, entries.length)}</p>
        ${renderTable(columns, rows)}
        <p class="secondary">${t('vault.pdf.explanation')}</p>
      </body>
    </html>`.markup;
}
