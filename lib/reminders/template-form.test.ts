import { insertPlaceholder, reminderTemplateSchema } from './template-form';

function findError(text: string) {
  return reminderTemplateSchema.safeParse({ text }).error?.issues[0]?.message;
}

test('every placeholder is accepted', () => {
  expect(findError('{client} {date} {time} {service} {link}')).toBeUndefined();
});

test.each([
  ['Hi {name}', '{name} can’t be filled in'],
  ['Hi {client', 'brace'],
  ['Hi {{client}}', 'brace'],
  ['   ', 'Write the message'],
  ['a'.repeat(501), 'at most 500'],
])('invalid template %# is refused', (text, expected) => {
  expect(findError(text)).toContain(expected);
});

test('a placeholder replaces the selection', () => {
  expect(insertPlaceholder('Hi you!', { start: 3, end: 6 }, 'client')).toEqual({
    text: 'Hi {client}!',
    caretIndex: 11,
  });
});

test('a placeholder after a word gets a space', () => {
  expect(insertPlaceholder('Hi', { start: 2, end: 2 }, 'client').text).toBe('Hi {client}');
});
