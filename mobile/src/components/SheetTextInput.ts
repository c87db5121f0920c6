import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

// Its ref is declared as gesture-handler's wrapper, and holds the same TextInput.
export const SheetTextInput = BottomSheetTextInput as InputComponent;
