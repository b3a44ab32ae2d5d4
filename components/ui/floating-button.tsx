import type { ReactElement } from 'react';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

const BUTTON_SIZE = 56;
/** The bottom padding that lets scrolling content clear the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[useStyles().button, { right: useGutter() }]}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
