import type { ReactElement } from 'react';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { ColorDot } from './color-dot';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the checkbox role. */
  selected?: boolean;
  icon?: IconName;
  dotColor?: string;
  count?: number;
  /** Shows a chevron, for a chip that opens a picker. */
  dropdown?: boolean;
  /** A tinted suggestion, such as a free time. */
  tonal?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected,
  icon,
  dotColor,
  count,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const restingColor = props.tonal ? 'primary' : 'text';
  const detailColor = selected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      accessibilityLabel={props.accessibilityLabel ?? [label, count].join(' ').trim()}
      disabled={props.disabled}
      hitSlop={SPACING.xs}
      onPress={() => props.onPress()}
      style={[styles.chip, props.tonal && styles.tonal, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'onPrimary' : 'primary'} />}
      {dotColor && !icon ? <ColorDot color={dotColor} /> : null}
      <Text variant="chip" color={selected ? 'onPrimary' : restingColor} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="chip" color={detailColor} tabular>
          {count}
        </Text>
      )}
      {props.dropdown && <Icon name="chevron-down" size={16} color={detailColor} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: SIZES.compactControl,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tonal: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
