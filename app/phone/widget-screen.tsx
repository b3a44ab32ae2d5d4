import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card, RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { WidgetPreview } from '@/components/widget/widget-preview';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { HIDES_CLIENT_NAMES_SETTING } from '@/lib/widget/agenda-items';

export function WidgetScreen(): ReactElement {
  const { t } = useTranslation();
  const [hidesClientNames, setHidesClientNames] = useDeviceSetting(HIDES_CLIENT_NAMES_SETTING);
  return (
    <Screen title={t('widget.title')}>
      <ScreenContent>
        <Section title={t('widget.preview')}>
          <WidgetPreview />
        </Section>
        <RowGroup>
          <SwitchRow
            icon="eye-off-outline"
            title={t('widget.hideNames.title')}
            description={t('widget.hideNames.description')}
            value={hidesClientNames}
            onChange={setHidesClientNames}
          />
        </RowGroup>
        <Section title={t('widget.howToAdd.title')}>
          <Card>
            <Text>{t(`widget.howToAdd.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}</Text>
          </Card>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
