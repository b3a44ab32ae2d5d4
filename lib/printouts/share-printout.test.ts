import { openTestWorkspace } from '@/dev/testing/test-workspace';

import { sharePrintout } from './share-printout';

const NEGATIVE_AMOUNT = { amountMinor: -500, currency: 'USD' };

function buildPrintout(text) {
  const rows = [
    [text, NEGATIVE_AMOUNT],
    [{ name: text, ancestorNames: ['Studio'] }, NEGATIVE_AMOUNT],
  ];
  return { title: 'Statement', details: [text], tables: [{ headers: ['Name', 'Amount'], rows }] };
}

async function shareText(text, format) {
  const profile = { business_name: text, business_address: text };
  const workspace = await openTestWorkspace({ profile });
  await sharePrintout(workspace, buildPrintout(text), format);
  const { fileSharing, pdfPrinter } = workspace.ports;
  return { file: fileSharing.sharedFiles[0], html: pdfPrinter.printedHtml[0] };
}

test('a CSV file keeps a formula as text and a negative amount as a number', async () => {
  const { file } = await shareText('=1+1', 'csv');

  expect(file.content.trim().split('\r\n')).toEqual([
    'Name,Amount,Currency',
    `"'=1+1",-5.00,USD`,
    'Studio / =1+1,-5.00,USD',
  ]);
});

test('a PDF keeps markup as text everywhere', async () => {
  const { html } = await shareText('<b>', 'pdf');

  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;/g)).toHaveLength(5);
});

test('a file name has no path separators', async () => {
  const { file } = await shareText('../Ana / Zoë', 'pdf');

  expect(file.baseName).toBe('Statement-Ana-Zoë');
});
