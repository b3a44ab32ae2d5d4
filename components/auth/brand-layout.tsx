import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';

import { Logo } from './logo';

/** Keeps the submit button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 140;

interface BrandLayoutProps {
  title: string;
  children: ReactNode;
}

/** The gradient, mark and card of the screens before the calendar. */
export function BrandLayout({ title, children }: BrandLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top + SPACING.xl, paddingBottom: bottom + SPACING.xl };
  return (
    <LinearGradient colors={[BRAND_COLORS.dark, BRAND_COLORS.main]} style={styles.gradient}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, insetStyle]}
      >
        <Column gap="xxl" justify="center" style={styles.main}>
          <Column gap="sm" align="center">
            <Logo />
            <Text variant="amount" style={styles.brandText}>
              {t('common.appName')}
            </Text>
            <Text align="center" style={styles.brandText}>
              {t('auth.tagline')}
            </Text>
          </Column>
          <Card gap="lg" style={styles.card}>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            {children}
          </Card>
        </Column>
        <Row gap="sm" justify="center">
          <Icon name="cloud-check-outline" size={18} colorValue={BRAND_COLORS.onBrand} />
          <Text variant="caption" style={styles.brandText}>
            {t('auth.worksOffline')}
          </Text>
        </Row>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  main: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { padding: SPACING.xl, borderRadius: RADIUS.sheet },
  brandText: { color: BRAND_COLORS.onBrand },
});
