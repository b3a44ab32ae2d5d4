import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddSaleButton } from '@/components/stock/add-sale-button';
import { Card, Divider } from '@/components/ui/card';
import { Headline } from '@/components/ui/headline';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { AppointmentSummary } from '@/lib/appointments/queries';

import { ServiceLines } from './service-lines';

export function ServicesSection({
  appointment,
}: {
  appointment: AppointmentSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('appointments.services')}>
      <Card>
        <ServiceLines appointment={appointment} />
        <Divider />
        <Row wrap gap="sm">
          <AddSaleButton appointment={appointment} />
          <Row wrap justify="flex-end" style={styles.total}>
            <Text color="secondaryText">{t('common.total')}</Text>
            <Headline maxVariant="section">
              {formatMoney(appointment.price_minor, appointment.currency)}
            </Headline>
          </Row>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, maxWidth: '100%', columnGap: SPACING.sm },
});
