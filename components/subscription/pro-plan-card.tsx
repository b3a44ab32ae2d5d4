import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';

const BENEFITS = ['documents', 'booking', 'devices'] as const;

export function ProPlanCard({ isActive }: { isActive?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={[BRAND_COLORS.dark, BRAND_COLORS.main]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="screenTitle" style={styles.text}>
          {t('subscription.paidPlanName')}
        </Text>
        {isActive && <Badge color="success" icon="check" label={t('subscription.active')} />}
      </Row>
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap="sm" align="flex-start">
          <Icon name="check-circle" size={18} colorValue={BRAND_COLORS.accent} />
          <Text style={styles.text}>{t(`subscription.benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  text: { color: BRAND_COLORS.onBrand },
});
