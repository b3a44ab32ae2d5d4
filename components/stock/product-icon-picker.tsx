import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import type { ProductIcon } from '@/lib/db/schema/stock';

import { PRODUCT_ICONS } from './stock-icons';

interface ProductIconPickerProps {
  value: ProductIcon;
  onChange: (icon: ProductIcon) => void;
}

export function ProductIconPicker({ value, onChange }: ProductIconPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('stock.products.icon')}>
      <Row role="radiogroup" gap="sm" wrap>
        {(Object.keys(PRODUCT_ICONS) as ProductIcon[]).map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            accessibilityLabel={t(`stock.icons.${icon}`)}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selectedOption]}
          >
            <Icon name={PRODUCT_ICONS[icon]} color={icon === value ? 'onPrimary' : 'primary'} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  option: {
    flexBasis: '20%',
    flexGrow: 1,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    backgroundColor: getTint(colors.primary),
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedOption: { backgroundColor: colors.primary },
}));
