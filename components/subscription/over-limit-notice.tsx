import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { useIsOverLimit } from '@/hooks/subscription/use-is-over-limit';

interface OverLimitProps {
  /** The id of an appointment, a sale or a purchase. */
  rowId: string;
}

/** For a list row. Renders nothing unless the server refused the document. */
export function OverLimitBadge({ rowId }: OverLimitProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOverLimit(rowId)) return null;
  return <Badge color="warning" label={t('sync.rejections.over_limit.label')} />;
}

/** For the document's own screen. Renders nothing unless the server refused the document. */
export function OverLimitNotice({
  rowId,
  isAppointment,
}: OverLimitProps & { isAppointment?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsOverLimit(rowId)) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('sync.rejections.over_limit.label')}
      message={t(`sync.rejections.over_limit.${isAppointment ? 'appointmentMessage' : 'message'}`)}
      action={{
        label: t('subscription.seePlans'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
