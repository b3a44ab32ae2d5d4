import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { type SetupChecklist, useSetupChecklist } from '@/hooks/onboarding/use-setup-checklist';
import { createStyles } from '@/hooks/use-theme';
import { SETUP_STEPS } from '@/lib/onboarding/setup-steps';

import { SetupChecklistSheet } from './setup-checklist-sheet';

function ProgressRow({ checklist }: { checklist: SetupChecklist }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const counts = { completed: checklist.completedSteps.length, total: SETUP_STEPS.length };
  const progressText = t('onboarding.progress', counts);
  return (
    <>
      <Touchable
        accessibilityLabel={`${t('onboarding.title')}, ${progressText}`}
        hitSlop={SPACING.xs}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Text variant="control" color="primary">
          {t('onboarding.title')}
        </Text>
        <Column fill aria-hidden>
          <ProgressBar
            progress={counts.completed / counts.total}
            accessibilityLabel={progressText}
          />
        </Column>
        <Text variant="caption" color="secondaryText" tabular>
          {t('onboarding.shortProgress', counts)}
        </Text>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
      {isSheetOpen && (
        <SetupChecklistSheet
          checklist={checklist}
          progressText={progressText}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function SetupChecklistRow(): ReactElement | null {
  const checklist = useSetupChecklist();
  return checklist && <ProgressRow checklist={checklist} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
