import { type CsvCell, formatCsv, toAmountCell } from './csv';

function formatRow(cells: CsvCell[], locale = 'en-US') {
  return formatCsv([cells], locale).slice(1, -2);
}

test('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['Name'], ['Zoë']], 'en-US')).toBe('\ufeffName\r\nZoë\r\n');
});

test('quotes delimiters, quotation marks and line breaks', () => {
  expect(formatRow(['a,b', 'say "hi"', 'one\ntwo', null])).toBe('"a,b","say ""hi""","one\ntwo",');
});

test.each(['=1+1', '+12025550100', '-2+3', '@SUM(A1)', '=1+1\nnote', '-5\n=1+1'])(
  'keeps %j as text',
  (text) => {
    expect(formatRow([text])).toBe(`"'${text}"`);
  },
);

test('keeps a negative amount as a number', () => {
  expect(formatRow([toAmountCell(-500, 'USD')])).toBe('-5.00');
});

test('writes an amount with the decimals of its currency', () => {
  expect(formatRow([toAmountCell(1500, 'JPY'), toAmountCell(1500, 'KWD')])).toBe('1500,1.500');
});

test('uses semicolons and decimal commas in a locale with a decimal comma', () => {
  expect(formatRow(['Dye 7.1', toAmountCell(-550, 'EUR'), 3], 'de-DE')).toBe('Dye 7.1;-5,50;3');
});
