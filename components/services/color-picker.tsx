import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { BRAND_COLORS, PALETTE, RADIUS, SIZES } from '@/constants/theme';

const COLOR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('services.color')}>
      <Row role="radiogroup" gap="sm" wrap>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={PALETTE[name] === value}
            accessibilityLabel={t(`services.colors.${name}`)}
            onPress={() => onChange(PALETTE[name])}
            style={[styles.swatch, { backgroundColor: PALETTE[name] }]}
          >
            {PALETTE[name] === value && (
              <Icon name="check-bold" colorValue={BRAND_COLORS.onBrand} />
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Five to a row.
  swatch: {
    flexBasis: '16%',
    flexGrow: 1,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
