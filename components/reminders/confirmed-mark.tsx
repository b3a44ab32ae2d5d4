import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';

export function ConfirmedMark(): ReactElement {
  return <Icon name="account-check" color="success" size={14} />;
}
