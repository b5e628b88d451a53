import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackError } from '../../domain/pack/PackError';
import type { TableSettings } from '../../domain/table/table';
import { useAction, useServices, useCancellableTask } from '../../hooks';
import type { ExternalFile } from '../../platform/FileSystem';
import { buildTableDraft, readImportFile, type TableDraft } from '../../services/readImportFile';

/** Applies the user's corrections to a table. A cancelled or failed one keeps the previous draft. */
export function useTableDraft(file: ExternalFile, initialDraft: TableDraft) {
  const { t } = useTranslation();
  const services = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const task = useCancellableTask();

  const changeSettings = useAction((settings: TableSettings) =>
    task.runTask(async (options) =>
      setDraft(await buildTableDraft(draft.table, settings, options)),
    ),
  );

  const changeEncoding = useAction(async (encoding: string) => {
    try {
      await task.runTask(async (options) => {
        const source = await readImportFile(services, file, { ...options, encoding });
        if (source.kind === 'table') setDraft(source);
      });
    } catch (error) {
      if (!(error instanceof PackError)) throw error;
      await services.platform.dialogs.showAlert({
        title: t('packImport.wrongEncoding.title'),
        message: t('packImport.wrongEncoding.message'),
        confirmLabel: t('common.ok'),
      });
    }
  });

  return { draft, task, changeSettings, changeEncoding };
}
