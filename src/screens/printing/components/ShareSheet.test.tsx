import { screen, waitFor } from '@testing-library/react-native';
import { openLongSale, openNewSale, pressButton } from '../../../../dev/testing/printSteps';
import { renderApp } from '../../../../dev/testing/renderApp';

async function shareSale(action: string, names?: string[]) {
  const app = await renderApp();
  const { number } = await openNewSale(app, names);
  await pressButton(app, 'Share');
  await pressButton(app, action);
  await waitFor(() => expect(app.controls.getState().shares).toHaveLength(1));
  const { shares, capturedTexts, pdfs } = app.controls.getState();
  return {
    number,
    capturedTexts,
    pdfs,
    fileNames: shares.flatMap(({ files }) => files.map(file => file.name)),
  };
}

test('a long document is shared as numbered images with every line and one total', async () => {
  const names = Array.from({ length: 21 }, (_, index) => `Product ${index}.`);
  const { number, fileNames, capturedTexts } = await shareSale('Share as image', names);
  expect(fileNames).toEqual([`Sale-${number}-1.png`, `Sale-${number}-2.png`]);
  expect(capturedTexts.join('').match(/Product \d+\./g)).toEqual(names);
  expect(capturedTexts.map(text => text.includes('Total'))).toEqual([false, true]);
});

test('a document of 601 lines is refused as images, not truncated', async () => {
  const app = await renderApp();
  await openLongSale(app, 601);
  await pressButton(app, 'Share');
  await pressButton(app, 'Share as image');
  await screen.findByText('Images hold up to 600 lines. Share this one as a PDF.');
  expect(app.controls.getState().shares).toEqual([]);
});

test('a document is shared as an A4 PDF', async () => {
  const { number, fileNames, pdfs } = await shareSale('Share as PDF');
  expect(fileNames).toEqual([`Sale-${number}.pdf`]);
  expect(pdfs).toMatchObject([
    { width: 595, height: 842, html: expect.stringContaining('Hex bolt M8') },
  ]);
});
