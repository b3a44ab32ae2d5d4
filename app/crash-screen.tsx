import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { useTheme } from '@/hooks/use-theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.restart'), icon: 'restart', onPress: resetErrorBoundary }}
      />
    </Column>
  );
}
