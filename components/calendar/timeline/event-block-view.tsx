import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
import type { PersonalEvent } from '@/lib/personal-calendars/personal-events';

import { BLOCK_STYLE, BlockContent, type BlockFrame, BlockText } from './block-content';

/** Taps pass through it, so the owner can book over a personal event. */
export function EventBlockView({
  event,
  frame,
}: {
  event: PersonalEvent;
  frame: BlockFrame;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeRange } = useFormatter();
  const kindText = t('calendar.personal');
  return (
    <View
      accessible
      role="group"
      aria-label={[event.title, formatTimeRange(event), kindText].join(', ')}
      style={[BLOCK_STYLE, frame, styles.block]}
    >
      <BlockContent
        frame={frame}
        title={event.title}
        interval={event}
        trailing={<BlockText>{kindText}</BlockText>}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  block: {
    borderLeftColor: getTint(colors.secondaryText, 0.7),
    backgroundColor: getTint(colors.secondaryText, 0.1),
    pointerEvents: 'none',
  },
}));
