import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

interface RowTimeProps {
  text: string;
  caption?: string;
  /** Reserves the width of a date with its year, so that the rows of a list align. */
  isDate?: boolean;
}

/** The leading column of an agenda row. */
export function RowTime({ text, caption, isDate }: RowTimeProps): ReactElement {
  return (
    <View style={[styles.column, isDate && styles.dateColumn]}>
      <Text variant="control" tabular>
        {text}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondaryText" tabular>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 68, gap: 2 },
  dateColumn: { minWidth: 96 },
});
