import { useEffect, useState } from 'react';

import { MS_PER_SECOND, type Timestamp } from '../../domain/time/time';
import { useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import { Text, type TextProps } from '../../ui';

interface ElapsedTimeProps extends Omit<TextProps, 'children'> {
  startedAt: Timestamp;
}

/** Reads the clock on every tick, so the value stays correct after the app was suspended. */
export function ElapsedTime({ startedAt, ...textProps }: ElapsedTimeProps) {
  const { clock } = useServices().platform;
  const [timestamp, setTimestamp] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const intervalId = setInterval(() => setTimestamp(clock.getTimestamp()), MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [clock]);

  return (
    <Text role="timer" isTabular {...textProps}>
      {formatDuration(timestamp - startedAt, 2)}
    </Text>
  );
}
