import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

/** The leading column of an agenda row. */
export function RowTime({ text, caption }: { text: string; caption?: string }): ReactElement {
  return (
    <View style={styles.column}>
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

const styles = StyleSheet.create({ column: { minWidth: 68, gap: 2 } });
