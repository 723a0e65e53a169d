import { colors, toneColors } from '../../lib/theme/tokens';
import { LINE_HEIGHT } from './fit-text';

export const CONTENT_WIDTH_PT = 527;
export const COLUMN_GAP_PT = 12;

/** The URL of each weight of Noto Sans Bengali. */
export interface SlipFonts {
  regular: string;
  bold: string;
}

/** `main` is shorter than Letter paper, which some Android print dialogs preselect. */
export function createSlipStyles(fonts: SlipFonts): string {
  return `
    @font-face { font-family: Slip; font-weight: 400; src: url("${fonts.regular}"); }
    @font-face { font-family: Slip; font-weight: 600; src: url("${fonts.bold}"); }
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      font: 400 10pt/${LINE_HEIGHT} Slip, sans-serif; color: ${colors.foreground};
      overflow-wrap: break-word; -webkit-print-color-adjust: exact; print-color-adjust: exact;
    }
    main {
      display: flex; flex-direction: column;
      width: ${CONTENT_WIDTH_PT}pt; min-height: 785pt; margin: 0 auto; padding-top: 28pt;
    }
    header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 4pt; }
    header dl { text-align: right; }
    h1 { font-size: 20pt; font-weight: 600; }
    h2 { font-size: 9.5pt; font-weight: 600; }
    section { padding: 4pt 0 2pt; border-top: 0.75pt solid ${toneColors.neutral.solid}; }
    dl { display: grid; grid-column-gap: ${COLUMN_GAP_PT}pt; }
    dt, .reply p { font-size: 8pt; color: ${toneColors.neutral.solid}; }
    dd { padding-bottom: 3pt; font-weight: 600; white-space: pre-line; transform-origin: left; }
    .clinical { grid-template-columns: 100%; grid-row-gap: 3pt; }
    .clinical dd { font-weight: 400; }
    .emergency {
      margin-bottom: 6pt; padding: 3pt 0 1pt; border: 2.5pt solid ${colors.foreground};
      background: ${toneColors.danger.solid}; color: ${colors.white};
      font-size: 20pt; font-weight: 600; text-align: center;
    }
    .reply {
      display: flex; flex: 1 0 104pt; flex-direction: column;
      padding: 6pt 10pt 0; border: 1.25pt solid; border-radius: 6pt;
    }
    .reply p { flex: 2 0 auto; padding-top: 2pt; border-top: 0.5pt dotted; }
    .reply p:last-child { flex-grow: 1; }
  `;
}
