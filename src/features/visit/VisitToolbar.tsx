import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAction } from '../../hooks';
import { Button, IconButton, spacing } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import type { VisitRecording } from './useVisitRecording';

/** Holds the label's longest word at a font scale of 1. With less, the button takes its own row. */
const MIN_FINISH_BUTTON_WIDTH = 62;

interface VisitToolbarProps {
  showId: string;
  visitId: string;
  recording: VisitRecording;
  isFinishing: boolean;
  onFinish: () => void;
  onEditNotes: () => void;
}

export function VisitToolbar({
  showId,
  visitId,
  recording,
  isFinishing,
  onFinish,
  onEditNotes,
}: VisitToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const { fontScale } = useWindowDimensions();
  const { isMicrophoneDenied, startRecording } = recording;

  const openNoteMenu = useAction(async () => {
    const kind = await pickOption({
      title: t('visit.notes.add'),
      options: [
        {
          value: 'memo',
          label: t('visit.recordMemo'),
          description: t('visit.notes.memoDescription'),
          icon: Mic,
        },
        { value: 'text', label: t('visit.notes.type'), icon: Pencil },
        {
          value: 'term',
          label: t('terms.add'),
          description: t('terms.addDescription'),
          icon: Calculator,
        },
      ],
    });
    if (kind === 'memo') startRecording({ kind, question: null });
    if (kind === 'text') onEditNotes();
    if (kind === 'term') navigation.navigate('TermForm', { visitId });
  });

  const tools = [
    {
      icon: Mic,
      label: t('visit.toolbar.record'),
      disabled: isMicrophoneDenied,
      onPress: () => startRecording({ kind: 'answer', question: null }),
    },
    {
      icon: Camera,
      label: t('visit.toolbar.photo'),
      onPress: () => navigation.navigate('Camera', { visitId }),
    },
    {
      icon: Pencil,
      label: t('visit.toolbar.note'),
      onPress: isMicrophoneDenied ? onEditNotes : openNoteMenu,
    },
    {
      icon: Languages,
      label: t('interpreter.open'),
      onPress: () => navigation.navigate('Interpreter', { showId, visitId }),
    },
  ];
  return (
    <View style={styles.toolbar}>
      {tools.map((tool) => (
        <IconButton key={tool.label} caption={tool.label} style={styles.tool} {...tool} />
      ))}
      <Button
        label={t('visit.finish')}
        isLoading={isFinishing}
        onPress={onFinish}
        style={[styles.finishButton, { flexBasis: MIN_FINISH_BUTTON_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: spacing.sm,
    marginLeft: -spacing.xs,
  },
  tool: { minWidth: 50, paddingHorizontal: spacing.xs },
  finishButton: { flexGrow: 1, marginLeft: spacing.sm, paddingHorizontal: spacing.sm },
});
