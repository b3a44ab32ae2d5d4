import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/hooks/feedback/confirmation-store';
import { createStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Column, Row } from './stack';
import { Text } from './text';

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => resolveConfirmation(false)}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <Column role="alertdialog" aria-label={confirmation.title} gap="sm">
          <Text role="heading" variant="section">
            {confirmation.title}
          </Text>
          <Text color="secondaryText">{confirmation.message}</Text>
          <Row gap="sm" align="stretch" style={styles.actions}>
            <Button
              fill
              variant="outlined"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => resolveConfirmation(false)}
            />
            <Button
              fill
              variant={confirmation.isDestructive ? 'destructive' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </Row>
        </Column>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  actions: { marginTop: SPACING.md },
}));
