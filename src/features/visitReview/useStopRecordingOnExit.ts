import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAction, useServices } from '../../hooks';
import { stopVisitRecording } from '../../services/stopVisitRecording';

/** Saves the clip in progress on exit, because no other screen shows a finished visit's recording. */
export function useStopRecordingOnExit(visitId: string): void {
  const navigation = useNavigation();
  const services = useServices();
  const stopRecording = useAction(() => stopVisitRecording(services, visitId));
  useEffect(
    () => navigation.addListener('beforeRemove', stopRecording),
    [navigation, stopRecording],
  );
}
