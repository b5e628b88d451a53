import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoKind } from '../../domain/photo/photo';
import { useExclusiveAction, useServices } from '../../hooks';

const MAX_IMPORT_IMAGE_COUNT = 20;

/** Returns handlers that add camera or gallery images to a visit and report those that fail. */
export function useSavePhotos(visitId: string, kind: PhotoKind) {
  const { t } = useTranslation();
  const { mediaStore, platform } = useServices();
  const previousBatchRef = useRef<Promise<unknown>>(Promise.resolve());

  /** Resolves with the number of images that could not be saved. */
  async function saveBatch(sourceUris: readonly string[]) {
    let failureCount = 0;
    for (const sourceUri of sourceUris) {
      try {
        await mediaStore.savePhoto({ visitId, sourceUri, kind });
      } catch (error) {
        platform.logger.logError(`Failed to save a photo of visit ${visitId}`, error);
        failureCount += 1;
      }
    }
    return failureCount;
  }

  /** Saves sequentially, also across calls, so that one full-size image is decoded at a time. */
  async function savePhotos(sourceUris: readonly string[]) {
    const batch = previousBatchRef.current.then(() => saveBatch(sourceUris));
    previousBatchRef.current = batch;
    const failureCount = await batch;
    if (failureCount === 0) return;
    await platform.dialogs.showAlert({
      title: t('photos.saveFailed.title', { count: failureCount }),
      message: t('photos.saveFailed.message'),
      confirmLabel: t('common.ok'),
    });
  }

  const [importPhotos, isImporting] = useExclusiveAction(async () =>
    savePhotos(await platform.filePicker.pickImages(MAX_IMPORT_IMAGE_COUNT)),
  );

  return { savePhotos, importPhotos, isImporting };
}
