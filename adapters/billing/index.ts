import { Platform } from 'react-native';

import type { Billing } from '@/lib/ports/billing';
import { loadPlayBillingModule, loadStoreKitBillingModule } from '@/modules/billing';

import { createPlayBilling } from './play-billing';
import { createStoreKitBilling } from './store-kit-billing';

export function createBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling(loadStoreKitBillingModule())
    : createPlayBilling(loadPlayBillingModule());
}
