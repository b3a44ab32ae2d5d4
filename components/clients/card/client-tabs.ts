import { photosTab } from '@/components/attachments/client-photos-tab';
import { salesTab } from '@/components/stock/client-sales-tab';

import { appointmentsTab } from './appointments-tab';
import { messagesTab } from './messages-tab';

/** The tabs of the client card, in order. */
export const CLIENT_TABS = [appointmentsTab, salesTab, photosTab, messagesTab] as const;
