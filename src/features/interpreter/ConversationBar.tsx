import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Button, createThemedStyles, IconButton, Pressable, spacing } from '../../ui';
import type { ConversationProps } from './SideProps';
import { useAttachToVisit } from './useAttachToVisit';
import { useSaveAsPhrase } from './useSaveAsPhrase';

/** Above this font scale the bar has room for only one label. */
const MAX_LABELLED_FONT_SCALE = 1.15;

export function ConversationBar({
  conversation,
  state,
  showId,
}: ConversationProps & { showId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [attachToVisit, isAttaching] = useAttachToVisit(conversation, showId);
  const saveAsPhrase = useSaveAsPhrase(state.turn);
  const { fontScale } = useWindowDimensions();
  const saveButtonProps = {
    icon: Bookmark,
    label: t('interpreter.phrase.save'),
    disabled: !saveAsPhrase,
    onPress: saveAsPhrase,
    style: styles.saveButton,
  };

  return (
    <View style={styles.bar}>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      {state.visitId === null ? (
        <Pressable
          aria-label={t('interpreter.attach.label')}
          disabled={isAttaching}
          onPress={attachToVisit}
          style={styles.attachment}
        >
          <Badge icon={Paperclip} tone="accent" label={t('interpreter.attach.label')} />
        </Pressable>
      ) : (
        <Badge
          icon={Check}
          tone="success"
          label={t('interpreter.attach.attached')}
          style={styles.attachment}
        />
      )}
      {fontScale > MAX_LABELLED_FONT_SCALE ? (
        <IconButton color="accent" {...saveButtonProps} />
      ) : (
        <Button variant="plain" size="small" {...saveButtonProps} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  attachment: { flexShrink: 1, justifyContent: 'center' },
  saveButton: { flexShrink: 1, marginLeft: 'auto' },
}));
