import { canRenderTemplate, findUnknownPlaceholders, renderTemplate } from './templates';

test('every occurrence of a placeholder is replaced', () => {
  expect(renderTemplate('{client}, {time}. Bye {client}', { client: 'Ana', time: '10:00' })).toBe(
    'Ana, 10:00. Bye Ana',
  );
});

test('an inserted value stays literal', () => {
  expect(renderTemplate('Hi {client}', { client: '$& {time}', time: '10:00' })).toBe(
    'Hi $& {time}',
  );
});

test('each unknown placeholder is reported once', () => {
  expect(findUnknownPlaceholders('{client} {name} {name} {constructor}')).toEqual([
    '{name}',
    '{constructor}',
  ]);
});

test('a template that names a date cannot be rendered without one', () => {
  expect(canRenderTemplate('See you {date}', { client: 'Ana' })).toBe(false);
});
