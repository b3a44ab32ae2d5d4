import type { ReactElement } from 'react';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { WrappingRow } from './wrapping-row';

export interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: 'warning' | 'error' | 'primary';
  action?: { label: string; onPress: () => void; icon?: IconName };
}

/** A notice above a screen's content, with its action as a link below the text. */
export function Banner({
  title,
  message,
  icon = 'alert-outline',
  color = 'warning',
  action,
}: BannerProps): ReactElement {
  const { colors, getTint } = useTheme();
  const style = [useStyles().banner, { backgroundColor: getTint(colors[color]) }];
  return (
    <Row role="alert" gap="md" align="flex-start" style={style}>
      <Icon name={icon} color={color} />
      <Column fill gap="xs" align="flex-start">
        <Text variant="rowTitle">{title}</Text>
        {message ? <Text>{message}</Text> : null}
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={action.onPress}
            hitSlop={SPACING.md}
          >
            <Row gap="xs">
              <Text variant="control" color={color}>
                {action.label}
              </Text>
              {action.icon && <Icon name={action.icon} size={16} color={color} />}
            </Row>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** A compact notice inside a card, with its action as a pill beside or below the text. */
export function InlineNotice(props: BannerProps): ReactElement {
  const { icon = 'alert-outline', color = 'warning', action } = props;
  const theme = useTheme();
  const styles = useStyles();
  const backgroundColor = theme.getTint(theme.colors[color]);
  const actionButton = action && (
    <Touchable
      accessibilityLabel={action.label}
      onPress={action.onPress}
      hitSlop={SPACING.xs}
      style={styles.noticeAction}
    >
      <Text variant="control" color={color}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row role="alert" gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
      <WrappingRow trailing={actionButton}>
        <Text variant="badge" color={color}>
          {props.title}
        </Text>
        {props.message ? (
          <Text variant="caption" color={color}>
            {props.message}
          </Text>
        ) : null}
      </WrappingRow>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card },
  notice: { padding: SPACING.sm, paddingLeft: SPACING.md, borderRadius: RADIUS.control },
  noticeAction: {
    minHeight: SIZES.compactControl,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
