import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Clip, isClipPending } from '../../domain/clip/clip';
import type { ClipNotice } from '../../domain/clip/clipNotice';
import { useAction, useExclusiveAction, useServices } from '../../hooks';
import { Button, Icon, Skeleton, spacing, Text } from '../../ui';
import { ClipModelButton } from './ClipModelButton';
import { useRetranscription } from './useRetranscription';

type Recovery = 'retry' | 'translate' | 'changeLanguage' | 'openSettings';

const RECOVERIES: Partial<Record<ClipNotice, Recovery>> = {
  noSpeech: 'changeLanguage',
  notTranslated: 'translate',
  transcriptionFailed: 'retry',
  translationFailed: 'retry',
  speechDenied: 'openSettings',
};

function RecoveryButton({ clip, recovery }: { clip: Clip; recovery: Recovery }) {
  const { t } = useTranslation();
  const services = useServices();
  const retryClip = useAction(() => services.transcriptionQueue.retryClip(clip.id));
  const [changeLanguage] = useExclusiveAction(useRetranscription(clip));
  const openSettings = useAction(() => services.platform.permissions.openSystemSettings());

  const buttonProps = {
    retry: { label: t('common.retry'), icon: RotateCw, onPress: retryClip },
    translate: { label: t('clips.translate'), icon: Languages, onPress: retryClip },
    changeLanguage: { label: t('clips.changeLanguage'), icon: Languages, onPress: changeLanguage },
    openSettings: { label: t('clips.openSettings'), icon: Settings, onPress: openSettings },
  }[recovery];
  return <Button variant="secondary" size="small" style={styles.button} {...buttonProps} />;
}

export function ClipNoticeView({ clip, notice }: { clip: Clip; notice: ClipNotice }) {
  const { t } = useTranslation();
  const isPending = isClipPending(clip);
  const recovery = RECOVERIES[notice];
  const hasFailed = clip.status === 'failed';
  const color = hasFailed ? 'danger' : 'textSecondary';
  return (
    <View style={styles.notice}>
      {isPending && <Skeleton />}
      {isPending && <Skeleton width="60%" />}
      <View style={styles.messageRow}>
        {!isPending && <Icon icon={hasFailed ? CircleAlert : Info} size={18} color={color} />}
        <Text aria-live="polite" variant="footnote" color={color} style={styles.message}>
          {t(`clips.notices.${notice}`, { language: t(`common.languages.${clip.sourceLanguage}`) })}
        </Text>
      </View>
      {clip.errorCode === 'modelMissing' && <ClipModelButton clip={clip} />}
      {recovery && <RecoveryButton clip={clip} recovery={recovery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, marginTop: spacing.xs },
  messageRow: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
  button: { alignSelf: 'flex-start' },
});
