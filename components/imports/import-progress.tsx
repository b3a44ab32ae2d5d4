import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import type { Progress } from '@/lib/ports/address-book';

interface ImportProgressProps {
  title: string;
  /** Absent while the total is unknown. */
  progress?: Progress;
}

export function ImportProgress({ title, progress }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-arrow-down-outline"
      title={title}
      message={progress && t('imports.progress', { ...progress })}
    >
      {progress?.totalCount ? (
        <Column style={styles.bar}>
          <ProgressBar
            accessibilityLabel={title}
            progress={progress.doneCount / progress.totalCount}
          />
        </Column>
      ) : (
        <ActivityIndicator aria-label={title} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { width: '60%' } });
