import { salesTab } from '@/components/stock/client-sales-tab';

import { appointmentsTab } from './appointments-tab';
import { messagesTab } from './messages-tab';

/** The tabs of the client card, in order. */
export const CLIENT_TABS = [appointmentsTab, salesTab, messagesTab] as const;
