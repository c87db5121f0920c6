import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';
import { SheetTextInput } from './SheetTextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconComponent;
  /** A unit or an IconButton at the end of the input. */
  trailing?: ReactNode;
  /** Selects the monospace font and, unless `keyboardType` is given, the decimal keypad. */
  isNumeric?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  isNumeric = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {icon && <Icon icon={icon} size={18} color="textTertiary" />}
        <Input
          aria-label={label}
          keyboardType={isNumeric ? 'decimal-pad' : undefined}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.selection}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isNumeric && styles.numeric, { color: colors.textPrimary }]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const clearButton = (
    <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value === '' ? null : clearButton}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeric: { fontFamily: fonts.data },
  trailing: { minWidth: 36, alignItems: 'center', marginRight: -spacing.md },
});
