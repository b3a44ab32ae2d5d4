import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import type { Client } from '@/lib/db/schema/clients';

interface ClientRowProps extends Partial<ListRowProps> {
  client: Pick<Client, 'name' | 'phones' | 'email'>;
}

/** Without a `subtitle`, shows the client's first phone or email. */
export function ClientRow({ client, subtitle, ...rowProps }: ClientRowProps): ReactElement {
  const { formatPhone } = useFormatter();
  const [phone] = client.phones;
  return (
    <ListRow
      title={client.name}
      subtitle={subtitle ?? (phone ? formatPhone(phone) : (client.email ?? undefined))}
      leading={<Avatar name={client.name} />}
      {...rowProps}
    />
  );
}
