import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';

export function WidgetSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="widgets-outline"
      title={t('widget.title')}
      onPress={() => navigation.navigate('Widget')}
    />
  );
}
