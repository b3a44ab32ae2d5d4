import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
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
  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
    icon: ICONS[value],
  }));
  return (
    <OptionRow
      icon={ICONS[preference]}
      title={t('settings.theme.title')}
      options={options}
      value={preference}
      onChange={(value) => runAction(() => saveThemePreference(dependencies, value))}
    />
  );
}
