import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

export function MessageBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().bubble}>
      <Text>{text}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.mark,
    backgroundColor: colors.surfaceVariant,
  },
}));
