import { SubscriptionScreen } from './subscription-screen';

export const subscriptionRoutes = { Subscription: SubscriptionScreen };
