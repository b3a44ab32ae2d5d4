import { findPageProblem, type PageProblem, type PageState } from './settings';

const OPEN_PAGE: PageState = {
  settings: { schedule_id: 'main', service_ids: null },
  services: [{ id: 'haircut', archived: false }],
  schedules: [{ id: 'main', archived: false }],
  usage: { documentCount: 19, isLimited: true },
};

test.each<[PageProblem | null, Partial<PageState>]>([
  [null, {}],
  ['noServices', { services: [{ id: 'haircut', archived: true }] }],
  ['noOfferedServices', { settings: { schedule_id: 'main', service_ids: ['deleted'] } }],
  ['noSchedule', { schedules: [{ id: 'main', archived: true }] }],
  ['documentLimit', { usage: { documentCount: 20, isLimited: true } }],
])('the page problem is %s', (expected, changes) => {
  expect(findPageProblem({ ...OPEN_PAGE, ...changes })).toBe(expected);
});
