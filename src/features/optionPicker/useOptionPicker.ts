import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { firstValueFrom, timer } from 'rxjs';

import { useServices } from '../../hooks';
import { type OptionLabel, usePickerRequestStore } from './OptionPickerProvider';

export interface Option<Value> extends OptionLabel {
  readonly value: Value;
}

interface OptionPickerConfig<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  /** Omit it for a menu of actions. */
  readonly selectedValue?: NoInfer<Value>;
}

/**
 * Returns a function that presents `options` in a sheet. It resolves after the sheet has closed,
 * with the pressed option's value, or with undefined when the user dismisses the sheet.
 */
export function useOptionPicker() {
  const navigation = useNavigation();
  const requestStore = usePickerRequestStore();
  const { dismissalDurationMs } = useServices().platform.views.sheetPresenter;

  return useCallback(
    async <const Value>({
      title,
      options,
      selectedValue,
    }: OptionPickerConfig<Value>): Promise<Value | undefined> => {
      const isAlreadyOpen = requestStore.getValue() !== null;
      if (isAlreadyOpen) return undefined;

      Keyboard.dismiss();
      const selectedIndex = options.findIndex((option) => option.value === selectedValue);
      const index = await new Promise<number | null>((onClose) => {
        requestStore.next({ title, options, selectedIndex, onClose });
        navigation.navigate('OptionPicker');
      });
      if (index === null) return undefined;

      await firstValueFrom(timer(dismissalDurationMs));
      return options[index]?.value;
    },
    [navigation, requestStore, dismissalDurationMs],
  );
}
