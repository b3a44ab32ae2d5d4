import { without, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { formatWeekday, listWeekdays } from '@/lib/schedules/hours-text';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onDismiss: () => void;
}

export function CopyHoursSheet({
  sourceWeekday,
  onCopy,
  onDismiss,
}: CopyHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [targets, setTargets] = useState<number[]>([]);
  const day = formatWeekday(sourceWeekday, 'weekdayLong', formatter);
  return (
    <Sheet title={t('schedules.copy.title', { day })} onDismiss={onDismiss}>
      <Row gap="sm" wrap>
        {without(listWeekdays(formatter.firstWeekday), sourceWeekday).map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'weekdayLong', formatter)}
            selected={targets.includes(weekday)}
            onPress={() => setTargets(xor(targets, [weekday]))}
          />
        ))}
      </Row>
      <Button
        label={t('schedules.copy.confirm')}
        disabled={targets.length === 0}
        onPress={() => onCopy(targets)}
      />
    </Sheet>
  );
}
