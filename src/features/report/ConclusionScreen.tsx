import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { take } from 'rxjs';

import { observeReportSource } from '../../database/reportSource';
import { updateShow } from '../../database/shows';
import { buildTripReport } from '../../domain/report/tripReport';
import type { Show } from '../../domain/show/show';
import { useAction, useExclusiveAction, useQuery, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { buildConclusionDraft } from '../../services/report/buildConclusionDraft';
import {
  BottomBar,
  Button,
  Card,
  InlineTextInput,
  radii,
  ScrollScreen,
  Skeleton,
  spacing,
  Text,
} from '../../ui';

function ConclusionEditor({ show, buildDraft }: { show: Show; buildDraft: () => string }) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const [isEdited, setIsEdited] = useState(show.reportConclusion !== null);
  // The input is uncontrolled, so a new revision remounts it with initialText.
  const [input, setInput] = useState(() => ({
    revision: 0,
    initialText: show.reportConclusion ?? buildDraft(),
  }));

  const saveConclusion = useAction((reportConclusion: string) => {
    setIsEdited(true);
    return updateShow(database, show.id, { reportConclusion });
  });

  const [restoreDraft] = useExclusiveAction(async () => {
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('report.conclusion.restore.title'),
      message: t('report.conclusion.restore.message'),
      confirmLabel: t('report.conclusion.restore.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateShow(database, show.id, { reportConclusion: null });
    setIsEdited(false);
    setInput({ revision: input.revision + 1, initialText: buildDraft() });
  });

  return (
    <>
      <Text variant="footnote" color="textSecondary">
        {t('report.conclusion.hint')}
      </Text>
      <Card style={styles.card}>
        <InlineTextInput
          key={input.revision}
          label={t('reportDocument.sections.conclusion')}
          placeholder={t('report.conclusion.placeholder')}
          defaultValue={input.initialText}
          onChangeText={saveConclusion}
          style={styles.input}
        />
      </Card>
      {isEdited && (
        <Button
          variant="plain"
          size="small"
          icon={RotateCcw}
          label={t('report.conclusion.restore.action')}
          onPress={restoreDraft}
        />
      )}
    </>
  );
}

/** Emits once, so that saving a keystroke does not reload the show's records. */
const observeInitialSource: typeof observeReportSource = (database, showId) =>
  observeReportSource(database, showId).pipe(take(1));

export function ConclusionScreen({ navigation, route }: ScreenProps<'ReportConclusion'>) {
  const { showId, dateRange } = route.params;
  const { t } = useTranslation();
  const { i18n } = useServices();
  const source = useQuery(observeInitialSource, showId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t('reportDocument.sections.conclusion') });
  }, [navigation, t]);

  return (
    <ScrollScreen
      footer={
        <BottomBar>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </BottomBar>
      }
    >
      {source ? (
        <ConclusionEditor
          show={source.show}
          // Blank lines separate wrapped points in the input; the document ignores them.
          buildDraft={() =>
            buildConclusionDraft(buildTripReport(source, { dateRange }), i18n).replaceAll(
              '\n',
              '\n\n',
            )
          }
        />
      ) : (
        <Skeleton height={240} radius={radii.card} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  input: { minHeight: 200, textAlignVertical: 'top' },
});
