import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/hooks/feedback/confirmation-store';
import { dismissSnackbar } from '@/hooks/feedback/snackbar-store';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { createStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Column, Row } from './stack';
import { Text } from './text';

/** Beyond this share of the window's height, the text scrolls and the buttons stay in view. */
const MAX_HEIGHT_RATIO = 0.8;

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isNarrow = useIsNarrowWindow();
  // A snackbar would cover the dialog's buttons.
  useEffect(() => {
    if (confirmation) dismissSnackbar();
  }, [confirmation]);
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
        <Column role="alertdialog" aria-label={confirmation.title} gap="sm" style={{ maxHeight }}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.text}
            contentContainerStyle={styles.lines}
          >
            <Text role="heading" variant="section">
              {confirmation.title}
            </Text>
            <Text color="secondaryText">{confirmation.message}</Text>
          </ScrollView>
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

  text: { flexGrow: 0, marginBottom: SPACING.md },
  lines: { gap: SPACING.sm },
}));
