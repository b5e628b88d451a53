export { OptionPickerProvider } from './OptionPickerProvider';
export { OptionPickerSheet } from './OptionPickerSheet';
export { type Option, useOptionPicker } from './useOptionPicker';
