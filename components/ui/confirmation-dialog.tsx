import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/hooks/feedback/confirmation-store';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { createStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Column, Row } from './stack';
import { Text } from './text';

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const isNarrow = useIsNarrowWindow();
  if (!confirmation) return null;

  const { alternativeLabel } = confirmation;
  const stacksButtons = isNarrow || Boolean(alternativeLabel);
  const cancelButton = (
    <Button
      fill={!stacksButtons}
      variant="outlined"
      label={confirmation.cancelLabel ?? t('common.cancel')}
      onPress={() => resolveConfirmation('cancel')}
    />
  );
  const confirmButton = (
    <Button
      fill={!stacksButtons}
      variant={confirmation.isDestructive ? 'destructive' : 'primary'}
      label={confirmation.confirmLabel}
      onPress={() => resolveConfirmation('confirm')}
    />
  );

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => resolveConfirmation('cancel')}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <Column role="alertdialog" aria-label={confirmation.title} gap="sm">
          <Text role="heading" variant="section">
            {confirmation.title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {confirmation.message}
          </Text>
          {stacksButtons ? (
            <>
              {alternativeLabel ? (
                <Button
                  variant="tonal"
                  label={alternativeLabel}
                  onPress={() => resolveConfirmation('alternative')}
                />
              ) : null}
              {confirmButton}
              {cancelButton}
            </>
          ) : (
            <Row gap="sm" align="stretch">
              {cancelButton}
              {confirmButton}
            </Row>
          )}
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
  message: { marginBottom: SPACING.md },
}));
