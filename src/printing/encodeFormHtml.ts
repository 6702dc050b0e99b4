import type { TFunction } from 'i18next';
import { escapeHtml } from '../domain/escapeHtml';
import { FORM_METRICS, paginateForm } from './paginateForm';
import type { FormPaper } from './papers';
import type { PrintField, PrintLayout } from './printLayout';
import { createQrSvg } from './qrCode';

type Translate = TFunction<['printing', 'common']>;

function createStyleSheet(paper: FormPaper): string {
  const { fontSize, lineHeight, cellPadding, columnGap, sectionGap, ...metrics } = FORM_METRICS;
  return `
    @page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
    html { -webkit-text-size-adjust: none }
    body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
      font: ${fontSize}pt/${lineHeight}pt -apple-system, Roboto, Helvetica, Arial, sans-serif }
    section { padding: ${paper.verticalMargin}pt ${paper.sideMargin}pt 0 }
    section + section { page-break-before: always }
    header, footer, .field { display: flex; justify-content: space-between; gap: ${columnGap}pt }
    header { padding-bottom: ${sectionGap}pt; border-bottom: 1.5pt solid }
    .title { flex: 0 0 40%; text-align: right }
    h1 { margin: 0; font-size: ${metrics.headingFontSize}pt; line-height: ${metrics.headingLineHeight}pt }
    .details { margin: ${sectionGap}pt 0 }
    .details span { display: inline-block; margin-right: ${columnGap}pt }
    table { width: 100%; border-collapse: collapse }
    th, td { padding: ${cellPadding}pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #999 }
    th { border-color: #000 }
    th + th, td + td { width: 1%; padding-left: ${columnGap}pt; text-align: right; white-space: nowrap }
    footer { margin-top: ${sectionGap}pt }
    svg { flex: none; width: ${metrics.qrCodeSize}pt; height: ${metrics.qrCodeSize}pt }
    .note { flex: 1 }
    .signature { padding-top: ${metrics.signatureHeight - lineHeight}pt; border-bottom: 0.5pt solid; max-width: 180pt }
    .totals { flex: 0 0 ${metrics.totalsWidth}pt }
    .field > :last-child { white-space: nowrap }
    .strong { padding: ${sectionGap / 2}pt 0; font-size: 12pt; font-weight: bold }`;
}

/** `bdi` keeps a right-to-left name from reordering the text beside it. */
function encodeText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function encodeHeader(layout: PrintLayout, pageLabel: string): string {
  const title = [layout.title, layout.stamp.toUpperCase()].filter(Boolean).map(encodeText);
  const subtitle = [layout.reference, pageLabel].filter(Boolean).map(encodeText);
  const details = layout.details.map(
    ({ label, value }) => `<span>${encodeText(label)} <b>${encodeText(value)}</b></span>`,
  );
  return `<header>
      <div><h1>${encodeText(layout.shopName)}</h1>${encodeText(layout.shopAddress)}</div>
      <div class="title"><h1>${title.join(' · ')}</h1>${subtitle.join(' · ')}</div>
    </header>
    <p class="details">${details.join('')}</p>`;
}

function encodeTable(headings: string[], rows: string[][]): string {
  if (rows.length === 0) return '';
  const encodeRow = (tag: string, cells: string[]) =>
    `<tr>${cells.map(cell => `<${tag}>${encodeText(cell)}</${tag}>`).join('')}</tr>`;
  return `<table>${encodeRow('th', headings)}${rows.map(row => encodeRow('td', row)).join('')}</table>`;
}

function encodeTotal({ label, value, isStrong }: PrintField): string {
  return `<div class="field${isStrong ? ' strong' : ''}">${encodeText(label)}${encodeText(value)}</div>`;
}

function encodeFooter(layout: PrintLayout, paper: FormPaper, t: Translate): string {
  const signature = `<div class="signature">${encodeText(t('paper.receivedBy'))}</div>`;
  return `<footer>
      ${layout.qrCodeContent ? createQrSvg(layout.qrCodeContent) : ''}
      <div class="note">${encodeText(layout.note)}${paper.hasSignatureLine ? signature : ''}</div>
      <div class="totals">${layout.totals.map(encodeTotal).join('')}</div>
    </footer>`;
}

/** The HTML of an A4 or three-part form. Every page repeats the header and the table's headings. */
export function encodeFormHtml(layout: PrintLayout, paper: FormPaper, t: Translate): string {
  const pages = paginateForm(layout, paper);
  const sections = pages.map((rows, index) => {
    const pageLabel =
      pages.length > 1 ? t('paper.page', { page: index + 1, pageCount: pages.length }) : '';
    const footer = index === pages.length - 1 ? encodeFooter(layout, paper, t) : '';
    return `<section>${encodeHeader(layout, pageLabel)}${encodeTable(layout.table.headings, rows)}${footer}</section>`;
  });
  // The converter's web view runs scripts, so the policy forbids them as a second guard.
  return `<!doctype html><html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <style>${createStyleSheet(paper)}</style></head><body>${sections.join('')}</body></html>`;
}
