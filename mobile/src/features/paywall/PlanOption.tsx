import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon, playHaptic, Row, Text, Touchable } from '@/components';
import type { StorePlan } from '@/services/billing';
import { PLAN_NAMES } from '@/session';
import { createThemedStyles, radii, spacing } from '@/theme';

interface PlanOptionProps {
  plan: StorePlan;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, disabled, onSelect }: PlanOptionProps) {
  const styles = useStyles();
  const name = PLAN_NAMES[plan.id];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.price} a ${plan.period}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'selection' : 'textTertiary'}
      />
      <Text variant="subheading" style={styles.name}>
        {name}
      </Text>
      <Row align="baseline">
        <Text variant="dataStrong">{plan.price}</Text>
        <Text variant="caption" color="textSecondary">
          a {plan.period}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  name: { flexGrow: 1 },
}));
