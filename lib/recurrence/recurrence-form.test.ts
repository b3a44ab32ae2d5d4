import {
  createRecurrenceSchema,
  DEFAULT_RECURRENCE_VALUES,
  parseRecurrence,
  type RecurrenceFormValues,
} from './recurrence-form';

const MONDAY = '2027-03-22';
const ENABLED_VALUES = { ...DEFAULT_RECURRENCE_VALUES, isEnabled: true, count: '3' };

function parseValues(values: Partial<RecurrenceFormValues>, startDate = MONDAY, firstWeekday = 1) {
  return parseRecurrence({ ...ENABLED_VALUES, ...values }, { startDate, firstWeekday });
}

test('repeats on the weekday of the start by default', () => {
  expect(parseValues({}).dates).toEqual(['2027-03-22', '2027-03-29', '2027-04-05']);
});

test('repeats every N weeks on the chosen weekdays, from the start date', () => {
  const { dates } = parseValues({ weekInterval: '2', weekdays: [4, 1], count: '4' }, '2027-03-24');

  expect(dates).toEqual(['2027-03-25', '2027-04-05', '2027-04-08', '2027-04-19']);
});

test.each([
  [0, ['2027-03-22', '2027-04-04', '2027-04-05']],
  [1, ['2027-03-22', '2027-03-28', '2027-04-05']],
])('counts weeks that begin on weekday %d', (firstWeekday, expected) => {
  const { dates } = parseValues({ weekInterval: '2', weekdays: [0, 1] }, MONDAY, firstWeekday);

  expect(dates).toEqual(expected);
});

test('monthly on the 31st falls on the last day of shorter months', () => {
  const { dates } = parseValues({ frequency: 'monthly', count: '4' }, '2028-01-31');

  expect(dates).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
});

test('the end date is inclusive', () => {
  expect(parseValues({ endKind: 'date', endDate: '2027-04-05' }).dates.at(-1)).toBe('2027-04-05');
});

test.each<Partial<RecurrenceFormValues>>([
  { count: '104' },
  { endKind: 'date', endDate: '2029-03-25' },
])('%j gives 104 dates when the first week has none', (values) => {
  expect(parseValues({ ...values, weekdays: [1] }, '2027-03-23').dates).toHaveLength(104);
});

test.each<[string, Partial<RecurrenceFormValues>]>([
  ['count', { count: '105' }],
  ['count', { count: '1' }],
  ['weekInterval', { weekInterval: '0' }],
  ['weekdays', { weekdays: [] }],
  ['endDate', { endKind: 'date', endDate: '2027-03-28' }],
  ['endDate', { endKind: 'date', endDate: '2029-03-19' }],
  ['skippedDates', { count: '2', skippedDates: ['2027-03-22', '2027-03-29'] }],
])('reports an error in %s for %j', (name, values) => {
  expect(Object.keys(parseValues(values).errors)).toEqual([name]);
});

test('ignores an invalid value in a field that the rule does not use', () => {
  expect(parseValues({ frequency: 'monthly', weekInterval: '' }).errors).toEqual({});
});

describe('the schema', () => {
  const schema = createRecurrenceSchema({ startDate: MONDAY, firstWeekday: 1 });

  test('omits skipped dates', () => {
    const plan = schema.parse({ ...ENABLED_VALUES, skippedDates: ['2027-03-29'] });

    expect(plan).toEqual({ frequency: 'weekly', dates: ['2027-03-22', '2027-04-05'] });
  });

  test('rejects an invalid rule', () => {
    expect(schema.safeParse({ ...ENABLED_VALUES, count: '' }).success).toBe(false);
  });

  test('ignores the rule while Repeat is off', () => {
    expect(schema.parse({ ...DEFAULT_RECURRENCE_VALUES, count: '' })).toBeNull();
  });
});
