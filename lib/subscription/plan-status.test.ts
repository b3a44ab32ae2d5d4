import { TEST_USER } from '@/dev/testing/test-store';
import type { User } from '@/lib/api/types';
import type { Subscription } from '@/lib/billing/plans';

import { getPlanStatus } from './plan-status';

const PAST = '2027-01-01T00:00:00.000Z';
const FUTURE = '2027-02-04T00:00:00.000Z';
const SUBSCRIPTION: Subscription = {
  store: 'play_store',
  product_id: 'tallyday_pro_monthly',
  status: 'active',
  expires_at: '2027-02-01T00:00:00.000Z',
  will_renew: true,
};

function getStatus(user: Partial<User>) {
  return getPlanStatus({ ...TEST_USER, ...user }, '2027-01-15T00:00:00.000Z');
}

test('an account that never paid is free', () => {
  expect(getStatus({ plan: 'free' })).toEqual({ kind: 'free' });
});

test('a subscription shows the renewal date of the store, without the margin', () => {
  expect(getStatus({ plan_expires_at: FUTURE, subscription: SUBSCRIPTION })).toMatchObject({
    kind: 'paid',
    endsAt: SUBSCRIPTION.expires_at,
  });
});

test('a grant hides an expired subscription', () => {
  const subscription = { ...SUBSCRIPTION, status: 'expired' } as const;

  expect(getStatus({ plan_expires_at: FUTURE, subscription })).toEqual({
    kind: 'paid',
    subscription: null,
    endsAt: FUTURE,
  });
});

test('a cancelled subscription ends with a longer grant', () => {
  const subscription = { ...SUBSCRIPTION, will_renew: false };

  expect(getStatus({ plan_expires_at: FUTURE, subscription })).toMatchObject({ endsAt: FUTURE });
});

test('a paid plan expires without a sync', () => {
  expect(getStatus({ plan_expires_at: PAST })).toEqual({ kind: 'expired', endsAt: PAST });
});

test('a failed payment is distinguished from an expiry', () => {
  const subscription = { ...SUBSCRIPTION, status: 'on_hold' } as const;

  expect(getStatus({ plan: 'free', plan_expires_at: PAST, subscription }).kind).toBe('on_hold');
});
