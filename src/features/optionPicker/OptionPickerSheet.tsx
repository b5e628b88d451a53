import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../routes';
import { Icon, ListGroup, ListRow, SheetLayout } from '../../ui';
import { usePickerRequestStore } from './OptionPickerProvider';

export function OptionPickerSheet({ navigation }: ScreenProps<'OptionPicker'>) {
  const { t } = useTranslation();
  const requestStore = usePickerRequestStore();
  const [request] = useState(() => requestStore.getValue());
  const pressedIndexRef = useRef<number | null>(null);

  // Unmounting covers every way to close the sheet: a press, a swipe and Android's Back.
  useEffect(
    () => () => {
      requestStore.next(null);
      request?.onClose(pressedIndexRef.current);
    },
    [requestStore, request],
  );

  function selectOption(index: number) {
    if (pressedIndexRef.current !== null) return;
    pressedIndexRef.current = index;
    navigation.goBack();
  }

  if (!request) return null;
  return (
    <SheetLayout
      title={request.title}
      closeLabel={t('common.close')}
      onClose={navigation.goBack}
      contentContainerStyle={styles.content}
    >
      <ListGroup>
        {request.options.map((option, index) => (
          <ListRow
            key={index}
            aria-label={option.label}
            accessibilityHint={option.description}
            accessibilityState={{ selected: index === request.selectedIndex }}
            title={option.label}
            titleColor={option.isDestructive ? 'danger' : 'textPrimary'}
            subtitle={option.description}
            icon={option.icon}
            iconTone={option.isDestructive ? 'danger' : 'accent'}
            trailing={index === request.selectedIndex ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => selectOption(index)}
          />
        ))}
      </ListGroup>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
