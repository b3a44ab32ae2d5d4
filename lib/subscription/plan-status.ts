import type { User } from '@/lib/api/types';
import type { Subscription } from '@/lib/billing/plans';
import type { Instant } from '@/lib/time/instant';

import { hasPaidPlan } from './document-usage';

export type PlanStatus =
  { kind: 'free' } | { kind: 'expired'; endsAt: Instant } | SuspendedPlanStatus | PaidPlanStatus;

export interface SuspendedPlanStatus {
  kind: 'on_hold' | 'paused';
  subscription: Subscription;
}

export interface PaidPlanStatus {
  kind: 'paid';
  /** Null for a plan that was granted on the server. */
  subscription: Subscription | null;
  /** The end of the paid period, at which a subscription may renew. */
  endsAt: Instant | null;
}

export function getPlanStatus(user: User, now: Instant): PlanStatus {
  const { subscription, plan_expires_at } = user;
  if (hasPaidPlan(user, now)) {
    if (subscription?.status !== 'active' && subscription?.status !== 'grace_period') {
      return { kind: 'paid', subscription: null, endsAt: plan_expires_at };
    }
    // A grant can outlast a cancelled subscription.
    const endsAt = subscription.will_renew ? subscription.expires_at : plan_expires_at;
    return { kind: 'paid', subscription, endsAt };
  }
  if (subscription?.status === 'on_hold' || subscription?.status === 'paused') {
    return { kind: subscription.status, subscription };
  }
  return plan_expires_at ? { kind: 'expired', endsAt: plan_expires_at } : { kind: 'free' };
}
