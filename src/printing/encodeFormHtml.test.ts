import { buildItemTable, buildTestLayout, englishWording } from '../../dev/testing/printFactories';
import { encodeFormHtml } from './encodeFormHtml';
import { A4_PAPER, THREE_PART_PAPERS, type FormPaper } from './papers';

const NAMES = Array.from({ length: 100 }, (_, index) => `Product ${index}.`);

function encodePages(paper: FormPaper): string[] {
  const layout = buildTestLayout({
    table: buildItemTable(...NAMES),
    totals: [{ label: 'Total', value: '$3,000.00' }],
  });
  return encodeFormHtml(layout, paper, englishWording.t).split('<section>').slice(1);
}

describe.each(Object.entries({ A4: A4_PAPER, ...THREE_PART_PAPERS }))('%s', (_name, paper) => {
  test('every row appears once, in order', () => {
    expect(
      encodePages(paper)
        .join('')
        .match(/Product \d+\./g),
    ).toEqual(NAMES);
  });

  test('every page with rows repeats the number and the headings', () => {
    const pages = encodePages(paper).filter(page => page.includes('<td>'));
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toMatch(/SO-20250314-001.*Page \d+ of \d+.*Quantity/s);
  });

  test('only the last page has the totals', () => {
    const pages = encodePages(paper);
    expect(pages.filter(page => page.includes('$3,000.00'))).toEqual(pages.slice(-1));
  });
});

test('markup in any field stays text', () => {
  const text = '<img src=x>"';
  const field = { label: text, value: text };
  const layout = buildTestLayout(
    {
      title: text,
      reference: text,
      stamp: text,
      note: text,
      details: [field],
      totals: [field],
      table: { headings: [text], rows: [[text]] },
    },
    { name: text, address: text, isQrCodePrinted: true, qrCodeContent: text },
  );
  const html = encodeFormHtml(layout, A4_PAPER, englishWording.t);
  expect(html).not.toMatch(/<img/i);
  expect(html).toContain('&#60;img src=x&#62;&#34;');
});
