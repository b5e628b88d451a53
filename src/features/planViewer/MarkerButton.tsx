import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MarkerButtonProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

/**
 * A marker's element for screen readers. It is not a Pressable, because markers overlap: touches
 * go to the plan's tap gesture, which picks the nearest booth and not the topmost view.
 */
export function MarkerButton({
  label,
  isSelected = false,
  onPress,
  ...viewProps
}: MarkerButtonProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      // TalkBack sends the action, and VoiceOver sends the tap.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      {...viewProps}
    />
  );
}
