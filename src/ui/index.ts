export { Badge } from './Badge';
export { Banner } from './Banner';
export { BoothBadge, type BoothStatus } from './BoothBadge';
export { BottomBar } from './BottomBar';
export { Button } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { createThemedStyles } from './createThemedStyles';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { Field } from './Field';
export { Icon, type IconComponent } from './Icon';
export { IconButton } from './IconButton';
export { InlineTextInput } from './InlineTextInput';
export { ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { Pressable } from './Pressable';
export { ProgressBar } from './ProgressBar';
export { Rating, RatingInput } from './Rating';
export { Screen } from './Screen';
export { ScrollScreen } from './ScrollScreen';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SelectField } from './SelectField';
export { SheetLayout } from './SheetLayout';
export { Skeleton } from './Skeleton';
export { StarIcon } from './StarIcon';
export { StatusRow } from './StatusRow';
export { TaskProgressBar } from './TaskProgressBar';
export { Text, type TextProps } from './Text';
export { TextField } from './TextField';
export {
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  shadows,
  spacing,
  type ColorName,
  type Theme,
} from './tokens';
export { fontFamilies, textVariants } from './typography';
export { useAppFonts } from './useAppFonts';
export { useTheme } from './useTheme';
export { Waveform } from './Waveform';
