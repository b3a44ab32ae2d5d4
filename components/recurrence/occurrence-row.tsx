import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { SlotCheck } from '@/lib/appointments/slot-warnings';
import { isSameYear } from '@/lib/time/plain-date';

interface OccurrenceRowProps {
  occurrence: SlotCheck;
  isSkipped: boolean;
  onPress: () => void;
}

export function OccurrenceRow({
  occurrence,
  isSkipped,
  onPress,
}: OccurrenceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { date, conflict, warnings } = occurrence;
  const isCurrentYear = isSameYear(date, useToday());
  const dateText = formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'full');
  const conflictText = conflict && t('appointments.overlaps', { name: conflict.clientName });
  const problemText = compact([conflictText, ...warnings]).join(' · ');

  return (
    <Touchable
      role="checkbox"
      aria-checked={!isSkipped}
      accessibilityLabel={compact([dateText, problemText]).join(', ')}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.row}>
        <Icon
          name={isSkipped ? 'checkbox-blank-circle-outline' : 'check-circle'}
          size={24}
          color={isSkipped ? 'secondaryText' : 'primary'}
        />
        <Column fill>
          <Text variant="rowTitle" color={isSkipped ? 'secondaryText' : 'text'}>
            {dateText}
          </Text>
          {problemText ? (
            <Text variant="caption" color={isSkipped ? 'secondaryText' : 'warning'}>
              {problemText}
            </Text>
          ) : null}
        </Column>
        {isSkipped && (
          <Text variant="caption" color="secondaryText">
            {t('recurrence.preview.skipped')}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
});
