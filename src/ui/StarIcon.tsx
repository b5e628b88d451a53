import Star from 'lucide-react-native/icons/star';

import { Icon } from './Icon';

export function StarIcon({ isFilled, size = 24 }: { isFilled: boolean; size?: number }) {
  return (
    <Icon
      icon={Star}
      size={size}
      color={isFilled ? 'targetText' : 'borderStrong'}
      fill={isFilled ? 'target' : undefined}
      strokeWidth={1.5}
    />
  );
}
