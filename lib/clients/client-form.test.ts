import { buildClientFormValues, type ClientFormValues, createClientSchema } from './client-form';

function parseForm(values: Partial<ClientFormValues>) {
  return createClientSchema('GB').safeParse({
    ...buildClientFormValues({ name: 'Ana' }, 'GB'),
    ...values,
  });
}

test('a number typed in two formats is stored once, in E.164', () => {
  const phones = [{ text: '020 7946 0001' }, { text: '' }, { text: '+44 20 7946 0001' }];

  expect(parseForm({ phones }).data?.phones).toEqual(['+442079460001']);
});

test.each(['ana_t', '@ana_t', 'https://t.me/ana_t'])(
  '%s is the username ana_t',
  (telegram_username) => {
    expect(parseForm({ telegram_username }).data?.telegram_username).toBe('ana_t');
  },
);

test.each(['1990-02-01', '--02-29', null])('the birthday %s survives an edit', (birthday) => {
  const values = buildClientFormValues({ name: 'Ana', birthday }, 'GB');

  expect(parseForm(values).data?.birthday).toBe(birthday);
});

test.each([
  ['phones.0.text', { phones: [{ text: '123' }] }],
  ['email', { email: 'ana@' }],
  ['telegram_username', { telegram_username: 'ana torres' }],
  ['birthday.day', { birthday: { month: 2, day: '29', year: '1990' } }],
  ['birthday.month', { birthday: { month: 0, day: '3', year: '' } }],
  ['birthday.year', { birthday: { month: 2, day: '3', year: '90' } }],
])('an invalid %s gets an error at that field', (path, values) => {
  expect(parseForm(values).error?.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});
