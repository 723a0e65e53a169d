import { fitFields, type FittedField, type TextBox } from './fit-text';
import type { Slip, SlipField } from './slip-content';
import { COLUMN_GAP_PT, CONTENT_WIDTH_PT, createSlipStyles, type SlipFonts } from './slip-styles';

// With every value at the height of its box, the slip still fits on one A4 page.
const CLINICAL_BOX: TextBox = { widthPt: CONTENT_WIDTH_PT, heightPt: 280, maxFontSizePt: 13 };
const CELL_BOX = { heightPt: 26, maxFontSizePt: 11 };
const NUMBER_STYLE = { fontSizePt: 16, widthScale: 1 };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderField({ label, value, fontSizePt, widthScale }: FittedField): string {
  const style = `font-size: ${fontSizePt}pt; width: ${100 / widthScale}%; transform: scaleX(${widthScale})`;
  return `<div><dt>${escapeHtml(label)}</dt><dd style="${style}">${escapeHtml(value)}</dd></div>`;
}

function renderColumns(fields: SlipField[], columnCount: number): string {
  const widthPt = (CONTENT_WIDTH_PT - COLUMN_GAP_PT * (columnCount - 1)) / columnCount;
  const cells = fields.flatMap((field) => fitFields([field], { ...CELL_BOX, widthPt }));
  return `<dl style="grid-template-columns: repeat(${columnCount}, ${widthPt}pt)">
    ${cells.map(renderField).join('')}
  </dl>`;
}

function renderClinicalFields(fields: SlipField[]): string {
  return `<dl class="clinical">${fitFields(fields, CLINICAL_BOX).map(renderField).join('')}</dl>`;
}

export function renderSlipHtml(slip: Slip, fonts: SlipFonts): string {
  return `<!doctype html>
<html lang="bn">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(slip.number.value)}</title>
    <style>${createSlipStyles(fonts)}</style>
  </head>
  <body>
    <main>
      <header>
        <h1>${escapeHtml(slip.title)}</h1>
        <dl>${renderField({ ...slip.number, ...NUMBER_STYLE })}</dl>
      </header>
      ${slip.emergencyMark ? `<p class="emergency">${escapeHtml(slip.emergencyMark)}</p>` : ''}
      <section>${renderColumns(slip.facilityFields, 2)}</section>
      <section>${renderColumns(slip.patientFields, 3)}</section>
      <section>
        <h2>${escapeHtml(slip.vitalsTitle)}</h2>
        ${renderColumns(slip.vitalFields, 4)}
      </section>
      <section>${renderClinicalFields(slip.clinicalFields)}</section>
      <section>${renderColumns(slip.transferFields, 2)}</section>
      <section class="reply">
        <h2>${escapeHtml(slip.replyTitle)}</h2>
        ${slip.replyLabels.map((label) => `<p>${escapeHtml(label)}</p>`).join('')}
      </section>
    </main>
  </body>
</html>`;
}
