import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SettingsRow } from '@/components/ui/settings-row';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { getMovementKind } from '@/lib/stock/derived-rows';
import type { DocumentSummary } from '@/lib/stock/document-queries';

import { MOVEMENT_ICONS } from './stock-icons';

export function DocumentHeaderCard({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { title, client_id: clientId, appointment_id: appointmentId } = document;
  const rowProps = { plain: true, title, subtitle: formatDate(document.date, 'full') };
  const kindIcon = MOVEMENT_ICONS[getMovementKind(document)];
  return (
    <RowGroup>
      {clientId ? (
        <ListRow
          {...rowProps}
          leading={<Avatar name={title} />}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => navigation.navigate('ClientCard', { clientId })}
        />
      ) : (
        <ListRow {...rowProps} leading={<IconTile icon={kindIcon} size={SIZES.touchTarget} />} />
      )}
      {appointmentId && (
        <SettingsRow
          icon="calendar-check-outline"
          title={t('stock.documents.openAppointment')}
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        />
      )}
    </RowGroup>
  );
}
