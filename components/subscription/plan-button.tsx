import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';

export function PlanButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLimited = useDocumentUsage().data?.isLimited;
  return (
    <Button
      compact
      variant={isLimited ? 'primary' : 'tonal'}
      label={t(isLimited ? 'subscription.seePlans' : 'subscription.viewPlan')}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
