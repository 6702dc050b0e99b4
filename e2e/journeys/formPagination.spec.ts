import { expect, test } from '@playwright/test';
import { encodeFormHtml } from '../../src/printing/encodeFormHtml';
import { A4_PAPER, THREE_PART_PAPERS } from '../../src/printing/papers';
import { buildItemTable, buildTestLayout, englishWording } from '../../dev/testing/printFactories';

const LONG_NAME = 'WHITE HANGING HEART T-LIGHT HOLDER WITH WOODEN FRAME, MEDIUM';
const NAMES = [
  'Salt',
  LONG_NAME,
  '螺'.repeat(60),
  'Extra virgin olive oil from Crete, first cold press, 500 ml',
];

const layout = buildTestLayout(
  {
    details: [
      { label: 'Date', value: 'Mar 14, 2025 12:00 PM' },
      { label: 'Customer', value: LONG_NAME },
    ],
    table: buildItemTable(...Array.from({ length: 30 }, () => NAMES).flat()),
    totals: ['Subtotal', 'Discount', 'Total', 'Cash', 'On account'].map(label => ({
      label,
      value: '$9,999,999.99',
    })),
    note: 'Leave at the back door. '.repeat(6),
  },
  { name: LONG_NAME, isQrCodePrinted: true },
);

// Page breaks come from estimated heights, which only a real layout engine can check.
for (const [name, paper] of Object.entries({ A4: A4_PAPER, ...THREE_PART_PAPERS })) {
  test(`no page of the ${name} form overflows its sheet`, async ({ page }) => {
    await page.setContent(encodeFormHtml(layout, paper, englishWording.t));
    const pdf = await page.pdf({ preferCSSPageSize: true });
    const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
    expect(sheetCount).toBe(await page.locator('section').count());
  });
}
