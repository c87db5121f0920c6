// Browsers scroll a focused input into view, and BottomSheetTextInput throws there on blur.
export { TextInput as SheetTextInput } from 'react-native';
