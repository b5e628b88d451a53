import type { ShowSummary } from '../../database/showSummaries';
import type { IsoDate } from '../../domain/time/time';

export interface ShowItemProps {
  summary: ShowSummary;
  today: IsoDate;
  onPress: () => void;
  onLongPress: () => void;
}
