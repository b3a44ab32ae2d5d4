import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';

import { useFieldStyles } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { normalizeDigits } from '@/lib/money/decimal-text';
import { SIGN_IN_CODE_LENGTH } from '@/lib/session/sign-in';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <CodeField
      aria-label={t('auth.code.label')}
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      cellCount={SIGN_IN_CODE_LENGTH}
      // The default limit would truncate a pasted code that has spaces or surrounding text.
      maxLength={undefined}
      value={value}
      onChangeText={(text) => onChange(extractCode(text))}
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            fieldStyles.box,
            styles.cell,
            isInvalid && fieldStyles.invalidBox,
            isFocused && styles.focusedCell,
          ]}
        >
          <Text variant={symbol ? 'screenTitle' : 'input'} color={symbol ? 'text' : 'primary'}>
            {symbol || (isFocused && <Cursor />)}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { gap: SPACING.sm },
  cell: { flex: 1, minHeight: 56, paddingHorizontal: 0, justifyContent: 'center' },
  focusedCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
}));
