import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ImportDestination } from '../../database/packImport';
import { PackError } from '../../domain/pack/PackError';
import { useExclusiveAction } from '../../hooks';
import type { RouteParameters } from '../../routes';
import type { TableDraft } from '../../services/readImportFile';
import { BottomBar, Button, Card, ScrollScreen, SectionHeader, spacing } from '../../ui';
import { ShowDetailsFields, useShowDetailsForm } from '../showForm';
import { DestinationField } from './DestinationField';
import { DraftSummary } from './DraftSummary';
import { ProgressFooter } from './ProgressFooter';
import { TableSettingsCard } from './TableSettingsCard';
import { useCommitPack } from './useCommitPack';
import { useDiscardGuard } from './useDiscardGuard';
import { useScrollOnExpansion } from './useScrollOnExpansion';
import { useTableDraft } from './useTableDraft';

/** A `fileName` without an extension is an Android content provider's id, and suggests nothing. */
function suggestShowName(fileName: string): string {
  const baseName = /^(.*)\.[a-z]+$/i.exec(fileName)?.[1] ?? '';
  return baseName.normalize('NFC').replace(/[_-]+/g, ' ');
}

type TablePreviewProps = RouteParameters['Import'] & { initialDraft: TableDraft };

export function TablePreview({ file, showId, initialDraft }: TablePreviewProps) {
  const { t } = useTranslation();
  const commitPack = useCommitPack(showId);
  const { draft, task, changeSettings, changeEncoding } = useTableDraft(file, initialDraft);
  const { control, formState, handleSubmit } = useShowDetailsForm({
    name: suggestShowName(file.name),
  });
  const [selectedShowId, setSelectedShowId] = useState(showId ?? null);
  const { scrollViewRef, handleSectionLayout } = useScrollOnExpansion();
  const pack = draft.result instanceof PackError ? null : draft.result;

  async function importDraft(destination: ImportDestination) {
    Keyboard.dismiss();
    if (pack) await task.runTask((options) => commitPack(pack, destination, options));
  }

  const [submitImport, isImporting] = useExclusiveAction(() =>
    selectedShowId ? importDraft({ showId: selectedShowId }) : handleSubmit(importDraft)(),
  );
  useDiscardGuard((formState.isDirty || draft !== initialDraft) && !isImporting);

  const footer =
    task.progress === null ? (
      <BottomBar>
        <Button
          label={
            pack
              ? t('packImport.preview.submit', { count: pack.exhibitors.length })
              : t('packImport.title')
          }
          disabled={!pack}
          onPress={submitImport}
        />
      </BottomBar>
    ) : (
      <ProgressFooter progress={task.progress} onCancel={task.cancelTask} />
    );

  return (
    <ScrollScreen ref={scrollViewRef} footer={footer}>
      <View aria-hidden={isImporting} style={[styles.stack, isImporting && styles.disabled]}>
        <DraftSummary fileName={file.name} result={draft.result} />
        <TableSettingsCard
          draft={draft}
          onChangeSettings={changeSettings}
          onChangeEncoding={changeEncoding}
        />
        <View onLayout={handleSectionLayout}>
          <SectionHeader title={t('packImport.destination.title')} />
          <Card style={styles.stack}>
            <DestinationField showId={selectedShowId} onChange={setSelectedShowId} />
            {selectedShowId === null && <ShowDetailsFields control={control} />}
          </Card>
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
