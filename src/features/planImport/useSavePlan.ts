import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PlanDestination } from '../../database/hallPlans';
import { PackError } from '../../domain/pack/PackError';
import { useCancellableTask, useExclusiveAction, useServices } from '../../hooks';
import { describePackError } from '../../i18n/describePackError';
import { addPlan, type PlanFile } from '../../services/planImages';
import { usePermission } from '../permissions';

export type PlanSource = 'camera' | 'photos' | 'files';

/** Picks an image, saves it as a hall's plan and returns to that hall. Unmounting aborts the save. */
export function useSavePlan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { filePicker, haptics } = services.platform;
  const cameraPermission = usePermission('camera');
  const { progress, runTask } = useCancellableTask();
  const [latestSource, setLatestSource] = useState<PlanSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile(source: PlanSource): Promise<PlanFile | null> {
    if (source === 'files') return filePicker.pickDocument();
    if (source === 'camera' && !(await cameraPermission.requestPermission())) return null;
    const uri =
      source === 'camera' ? await filePicker.captureImage() : (await filePicker.pickImages(1))[0];
    return uri ? { uri } : null;
  }

  const [savePlan] = useExclusiveAction(
    async (source: PlanSource, destination: PlanDestination) => {
      setLatestSource(source);
      setErrorMessage(null);
      Keyboard.dismiss();
      const file = await pickFile(source);
      if (!file) return;
      try {
        await runTask(async (options) => {
          const { id: hallId, showId } = await addPlan(services, file, destination, options);
          if (options.signal.aborted) return;
          haptics.playEffect('success');
          navigation.dispatch(StackActions.popTo('FloorPlan', { showId, hallId }, { merge: true }));
        });
      } catch (error) {
        if (!(error instanceof PackError)) throw error;
        setErrorMessage(describePackError(t, error));
      }
    },
  );

  const isCameraDenied = latestSource === 'camera' && cameraPermission.status === 'denied';
  return { savePlan, progress, errorMessage, isCameraDenied };
}
