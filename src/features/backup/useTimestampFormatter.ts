import { getLocalDate, getLocalTime, type Timestamp } from '../../domain/time/time';
import { useServices } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';

/** Returns a function that formats a timestamp in the device's time zone. */
export function useTimestampFormatter() {
  const language = useInterfaceLanguage();
  const utcOffsetMinutes = useServices().platform.clock.getUtcOffsetMinutes();

  return (timestamp: Timestamp) => ({
    date: formatDate(getLocalDate(timestamp, utcOffsetMinutes), language),
    time: getLocalTime(timestamp, utcOffsetMinutes),
  });
}
