import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { BRAND_COLORS, RADIUS } from '@/constants/theme';

/** Scanners need a light margin of about four modules. */
const MARGIN_RATIO = 0.12;

interface QrCodeProps {
  value: string;
  size?: number;
}

/** Dark on white in both color schemes, since not every scanner reads an inverted code. */
export function QrCode({ value, size = 200 }: QrCodeProps): ReactElement {
  return (
    <View role="img" aria-label={value} style={[styles.frame, { padding: size * MARGIN_RATIO }]}>
      <QrCodeSvg
        value={value}
        size={size}
        color={BRAND_COLORS.dark}
        backgroundColor={BRAND_COLORS.onBrand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: BRAND_COLORS.onBrand,
  },
});
