import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PlanPurchase } from '@/hooks/billing/use-plan-purchase';
import { createStyles } from '@/hooks/use-theme';
import type { Plan } from '@/lib/billing/plans';

const OPTION_HEIGHT = 60;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`subscription.plans.${plan.productId}.name`);
  const period = t(`subscription.plans.${plan.productId}.period`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${plan.displayPrice} ${period}`}
      onPress={onPress}
      style={[useCardStyles().card, styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <Row fill wrap gap="sm">
        <Text variant="rowTitle">{name}</Text>
        {plan.savingsPercent > 0 && (
          <Badge
            color="success"
            label={t('subscription.savings', { percent: plan.savingsPercent })}
          />
        )}
      </Row>
      <Column align="flex-end">
        <Text variant="rowTitle" tabular>
          {plan.displayPrice}
        </Text>
        <Text variant="caption" color="secondaryText">
          {period}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Renders nothing when the store is unreachable; the footer then shows the error. */
export function PlanOptions({ purchase }: { purchase: PlanPurchase }): ReactElement | null {
  const { t } = useTranslation();
  const { plansQuery, selectedPlan, selectPlan } = purchase;
  if (plansQuery.isError) return null;
  if (plansQuery.isPending) {
    return (
      <Column role="progressbar" aria-label={t('common.loading')} gap="sm">
        <Skeleton width="100%" height={OPTION_HEIGHT} radius={RADIUS.card} />
        <Skeleton width="100%" height={OPTION_HEIGHT} radius={RADIUS.card} />
      </Column>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('subscription.choosePlan')} gap="sm">
      {plansQuery.data.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          onPress={() => selectPlan(plan.productId)}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: OPTION_HEIGHT,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderWidth: 2,
  },
  selectedOption: { borderColor: colors.primary },
}));
