import { measureSms } from './sms-segments';

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 306, 2],
  ['a', 307, 3],
  ['é', 160, 1],
  ['€', 80, 1],
  ['€', 81, 2],
  ['€', 153, 3],
  ['я', 70, 1],
  ['я', 71, 2],
  ['я', 135, 3],
  ['😀', 35, 1],
  ['😀', 36, 2],
])('%s repeated %i times takes %i segments', (character, repeatCount, expected) => {
  expect(measureSms(character.repeat(repeatCount)).segmentCount).toBe(expected);
});

test('one curly apostrophe shortens every segment, and is named', () => {
  expect(measureSms(`${'a'.repeat(100)}’`)).toEqual({ segmentCount: 2, unicodeCharacter: '’' });
});
