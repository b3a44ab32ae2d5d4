import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';

import { Icon } from './icon';
import { InputBox } from './input-box';
import { Touchable } from './touchable';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      accessibilityLabel={t('common.clearSearch')}
      hitSlop={SPACING.md}
      onPress={() => props.onChangeText('')}
    >
      <Icon name="close-circle" color="secondaryText" />
    </Touchable>
  );
  return (
    <InputBox
      {...props}
      standalone
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={props.value !== '' && clearButton}
    />
  );
}
