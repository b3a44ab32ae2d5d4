import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

interface DisclosureButtonProps {
  name: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function DisclosureButton({
  name,
  isExpanded,
  onPress,
}: DisclosureButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon={isExpanded ? 'chevron-down' : 'chevron-right'}
      color="secondaryText"
      accessibilityLabel={t(isExpanded ? 'trees.collapse' : 'trees.expand', { name })}
      onPress={onPress}
    />
  );
}
