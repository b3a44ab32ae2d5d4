import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { BRAND_COLORS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowLabelProps {
  title: string;
  icon?: IconName;
  description?: string;
  destructive?: boolean;
}

/** Without a description, `value` moves below the title when both do not fit on one line. */
function RowLabel({
  icon,
  title,
  description,
  destructive,
  value,
}: RowLabelProps & { value?: string }): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} color={destructive ? 'error' : 'primary'} />}
      <Row fill wrap={!description} justify="space-between" style={styles.text}>
        <Column style={styles.lines}>
          <Text variant="rowTitle" color={destructive ? 'error' : 'text'}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text color="secondaryText" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </Row>
    </>
  );
}

export interface SettingsRowProps extends RowLabelProps {
  value?: string;
  showsChevron?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  value,
  showsChevron = true,
  onPress,
  ...label
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={compact([label.title, value]).join(', ')}
      accessibilityHint={label.description}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.row}>
        <RowLabel {...label} value={value} />
        {showsChevron && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps): ReactElement {
  const { colors, getTint } = useTheme();
  const offTrackColor = getTint(colors.secondaryText, 0.7);
  return (
    <Row gap="md" style={styles.row}>
      <RowLabel {...label} />
      <Switch
        aria-label={label.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={BRAND_COLORS.onBrand}
        thumbColor={BRAND_COLORS.onBrand}
        trackColor={{ false: offTrackColor, true: colors.primary }}
        ios_backgroundColor={offTrackColor}
        style={disabled && styles.disabledSwitch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.sm },
  text: { columnGap: SPACING.sm },
  lines: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '100%', marginRight: -SPACING.sm },
  disabledSwitch: { opacity: 0.5 },
});
