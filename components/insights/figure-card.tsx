import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { Headline } from '@/components/ui/headline';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { FigureText } from '@/lib/insights/figure-text';

import { ChangeLabel } from './change-label';
import { FIGURE_ICONS, type FigureName } from './figure-icons';

interface FigureCardProps {
  name: FigureName;
  figure: FigureText;
  onPress: () => void;
}

/** Shares the width of a Row equally. */
export function FigureCard({ name, figure, onPress }: FigureCardProps): ReactElement {
  const { t } = useTranslation();
  const { valueText, detail, change } = figure;
  const title = t(`insights.figures.${name}.title`);
  const definition = t(`insights.figures.${name}.definition`);
  return (
    <Touchable
      accessibilityLabel={compact([title, valueText, detail, change?.text]).join(', ')}
      accessibilityHint={definition}
      onPress={onPress}
      style={[useCardStyles().card, styles.card]}
    >
      <Row justify="space-between">
        <IconTile icon={FIGURE_ICONS[name]} />
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Column>
        <Text variant="control">{title}</Text>
        <Headline maxVariant="screenTitle">{valueText}</Headline>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Column>
      {change && (
        <ChangeLabel change={change} favorableDirection={name === 'noShows' ? 'down' : 'up'} />
      )}
      <Text variant="caption" color="secondaryText">
        {definition}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm },
});
