import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useFieldStyles } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { END_OF_DAY } from '@/lib/schedules/day-hours';
import type { WallTime } from '@/lib/time/wall-time';

interface TimeButtonProps {
  label: string;
  value: WallTime;
  isInvalid?: boolean;
  onChange: (value: WallTime) => void;
}

/** A time field without a visible label, for a row of hours. */
export function TimeButton({ label, value, isInvalid, onChange }: TimeButtonProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const fieldStyles = useFieldStyles();
  const text = useFormatter().formatWallTime(value);
  const maxFontScale = useMaxFontScale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[fieldStyles.box, styles.button, isInvalid && fieldStyles.invalidBox]}
      >
        <Text variant="input" align="center" tabular maxFontSizeMultiplier={maxFontScale}>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={value === END_OF_DAY ? '00:00' : value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
});
