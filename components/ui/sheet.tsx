import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

const ENTRY_DISTANCE = 120;
const ENTRY_DURATION_MS = 180;

interface SheetProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Takes the full height and does not scroll, for content with a list of its own. */
  fullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It renders in a portal, outside any context that its
 * screen provides, so pass a form's `control` to its content explicitly.
 */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  fullHeight,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const insetStyle = { marginTop: insets.top + SPACING.md, paddingBottom: insets.bottom };

  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offset]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // A screen that was pushed over the open sheet handles the press.
      if (navigation && !navigation.isFocused()) return false;
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden focusable={false} onPress={onDismiss} style={styles.backdrop} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, fullHeight && styles.fullHeight, insetStyle, entryStyle]}
        >
          <View style={styles.handle} />
          <Row gap="md" align={subtitle ? 'flex-start' : 'center'} style={styles.header}>
            <Column fill>
              <Text role="heading" variant="section" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
            </Column>
            <IconButton icon="close" accessibilityLabel={t('common.dismiss')} onPress={onDismiss} />
          </Row>
          {fullHeight ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: getTint(colors.secondaryText, 0.4),
  },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.lg },
}));
