import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { ScreenFooter } from './screen-footer';
import { Column, Row } from './stack';
import { Text } from './text';

interface ScreenProps {
  title: string;
  /** A tab has a large title, a pushed screen a back arrow, and a modal a close button. */
  kind?: 'tab' | 'pushed' | 'modal';
  /** Shown under the title. */
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Controls that stay between the header and the scrolling content. */
  toolbar?: ReactNode;
  /** Actions that stay at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ kind = 'pushed', toolbar, footer, ...props }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxFontScale = useMaxFontScale();
  const gutterStyle = { paddingHorizontal: useGutter() };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="sm" style={[styles.header, gutterStyle]}>
        {kind !== 'tab' && (
          <View style={styles.backButton}>
            <IconButton
              variant="plain"
              icon={kind === 'modal' ? 'close' : 'arrow-left'}
              accessibilityLabel={t(kind === 'modal' ? 'common.close' : 'common.back')}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <Column fill>
          <Text
            role="heading"
            variant={kind === 'tab' ? 'screenTitle' : 'section'}
            numberOfLines={kind === 'tab' ? 1 : 2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {props.title}
          </Text>
          {props.subtitle}
        </Column>
        {props.actions}
      </Row>
      {toolbar ? (
        <Column gap="md" style={[styles.toolbar, gutterStyle]}>
          {toolbar}
        </Column>
      ) : null}
      <Column fill>{props.children}</Column>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** Returns the padding that keeps scrolling content inside the gutter and above the home bar. */
export function useContentPadding(): ViewStyle {
  return { paddingHorizontal: useGutter(), paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
}

/** The scrolling body of a Screen, for content that is not a long list. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 60, paddingVertical: SPACING.xs },
  backButton: { marginLeft: -6, marginRight: -2 },
  toolbar: { paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.lg },
}));
