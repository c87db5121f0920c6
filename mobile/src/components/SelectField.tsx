import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  detail?: string;
  onPress: () => void;
}

export function SelectField({ value, detail, onPress, ...fieldProps }: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, !!fieldProps.error && fieldStyles.invalid]}
      >
        <Text variant="bodyLarge" style={styles.value}>
          {value}
        </Text>
        {detail ? (
          <Text variant="dataSmall" color="textTertiary">
            {detail}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1 } });
