import { limitRows } from './rows';

const KINDS_BY_TITLE = { Today: 'heading', Tomorrow: 'heading', Free: 'note' };

test.each([
  ['keeps rows that fit', 'Today A Tomorrow B', ['Today', 'A', 'Tomorrow', 'B']],
  ['counts the omitted items', 'Today A B C Tomorrow D', ['Today', 'A', 'B', '2 more']],
  ['leaves no heading without a row', 'Today A Tomorrow B C', ['Today', 'A', '2 more']],
  ['omits an empty day without a count', 'Today A B Tomorrow Free', ['Today', 'A', 'B']],
])('limitRows %s', (_description, titles, expectedTitles) => {
  const rows = titles.split(' ').map((title) => ({ kind: KINDS_BY_TITLE[title] ?? 'item', title }));

  expect(limitRows(rows, 4).map((row) => row.title)).toEqual(expectedTitles);
});
