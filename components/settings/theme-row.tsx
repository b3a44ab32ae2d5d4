import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import {
  saveThemePreference,
  THEME_PREFERENCES,
  useThemePreference,
} from '@/hooks/settings/theme-preference-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';
import type { ThemePreference } from '@/lib/ports/appearance';

const ICONS: Record<ThemePreference, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const runAction = useRunAction();
  const preference = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);
  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
    icon: ICONS[value],
  }));
  return (
    <>
      <SettingsRow
        icon={ICONS[preference]}
        title={t('settings.theme.title')}
        value={t(`settings.theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.theme.title')}
          options={options}
          value={preference}
          onSelect={(value) => runAction(() => saveThemePreference(dependencies, value))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
