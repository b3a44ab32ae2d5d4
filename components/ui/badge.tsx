import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'primary', icon }: BadgeProps): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.badge },
});
