import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { SettingsRow, type SettingsRowProps } from './settings-row';
import { Sheet } from './sheet';

interface ActionMenuProps {
  title: string;
  actions: SettingsRowProps[];
}

/** A header's overflow button, which opens `actions` in a sheet. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onDismiss={() => setIsOpen(false)}>
          <View>
            {actions.map((action) => (
              <SettingsRow
                key={action.title}
                {...action}
                showsChevron={false}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
