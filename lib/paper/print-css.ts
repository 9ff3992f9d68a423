import { colors } from '@/constants/theme';
import { METRICS } from '@/lib/text/measure';
import { TEXT_CSS } from '@/lib/text/to-html';

import type { PaperLayout } from './layout';
import { PAGE, PAGE_SIZES } from './page';

const RULE = `0.5pt solid ${colors.onPaperMuted}`;

/** The body has a width of its own because WebKit scales a printed page to fit what it holds. */
export const printCss = (pageSize: PaperLayout['pageSize']): string => `
@page {
  size: ${pageSize};
  margin: ${PAGE.margin}pt;
  @top-center { content: ""; }
  @bottom-center { content: counter(page) " / " counter(pages); font: 9pt serif; }
}
* { box-sizing: border-box; }
body {
  width: ${PAGE_SIZES[pageSize].width - 2 * PAGE.margin}pt;
  margin: 0;
  color: ${colors.onPaper};
  font: ${PAGE.fontSize}pt/${METRICS.line} "Times New Roman", serif;
  -webkit-text-size-adjust: none;
}
h1, h2 { margin: 0; font-size: ${PAGE.titleSize}pt; text-align: center; overflow-wrap: anywhere; }
header { margin-bottom: ${PAGE.gap}pt; border-bottom: 1.5pt solid; break-inside: avoid; }
header p { margin: 0 0 6pt; text-align: center; }
.fields { display: flex; align-items: flex-end; gap: 14pt; height: ${PAGE.fieldsHeight}pt; padding-bottom: 8pt; white-space: nowrap; }
.fields > :first-child { margin-right: auto; }
.blank { display: inline-block; margin-left: 4pt; border-bottom: ${RULE}; vertical-align: -2pt; }

.page { display: flex; flex-direction: column; }
.band { display: flex; margin-bottom: ${PAGE.gap}pt; }
.band:last-child { flex-grow: 1; margin-bottom: 0; }
.page + .page, .solutions { break-before: page; }
.column { display: flex; flex: 1; flex-direction: column; min-width: 0; }
.column:not(:last-child) { padding-right: ${PAGE.columnGap / 2}pt; border-right: ${RULE}; }
.column + .column { padding-left: ${PAGE.columnGap / 2}pt; }
.space { flex: 1; }
/* Space that ran over the foot of a page would make a blank one. */
.band:last-child .space:last-child, .runs-on .space { min-height: 0 !important; }
.numbered { display: flex; align-items: baseline; break-inside: avoid; }
.numbered > b { flex: none; width: ${PAGE.indent}pt; font-size: 1.15em; line-height: 1.3; }
.numbered > div { flex: 1; min-width: 0; }
.numbered.pictured { align-items: flex-start; }
.runs-on { display: block; }
.runs-on .numbered { break-inside: auto; }
img { display: block; }

.entry { padding: ${PAGE.entryPadding}pt 0; break-inside: avoid; }
header + .entry { padding-top: 0; break-inside: auto; }
.entry + .entry { border-top: ${RULE}; }
.entry:last-child { padding-bottom: 0; }
.beneath { margin: ${PAGE.entryPadding}pt 0 0 ${PAGE.indent}pt; }
.halves { display: flex; }
.halves > .column:first-child { border-right-style: dashed; }
.part + .part { margin-top: 5pt; }
.part.answer { display: flex; align-items: baseline; gap: 8pt; font-weight: bold; }
.answer > div { min-width: 0; }
small { display: block; flex: none; color: ${colors.onPaperMuted}; font: bold 8pt/${METRICS.line} sans-serif; }
${TEXT_CSS}`;
