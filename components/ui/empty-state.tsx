import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} size={88} round />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
  text: { maxWidth: 280 },
});
