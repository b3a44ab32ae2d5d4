import { slugSchema } from './page';

test('a typed business name becomes a slug', () => {
  expect(slugSchema.parse({ slug: ' Zoë’s Hair  Studio ' })).toEqual({ slug: 'zoes-hair-studio' });
});

test.each(['ab', '-juniper', 'juniper/hair', 'салон', 'a'.repeat(41)])('%s is refused', (slug) => {
  expect(slugSchema.safeParse({ slug }).success).toBe(false);
});
