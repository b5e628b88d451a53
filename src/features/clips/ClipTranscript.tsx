import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { getTimedSentences } from '../../domain/clip/timedSentences';
import { useObservableSelector, useServices } from '../../hooks';
import { Text } from '../../ui';
import { useClipPlayback } from './useClipPlayback';

/** Highlights the sentence at the playback position. A tap on a sentence plays from its start. */
export function ClipTranscript({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback(clip);
  const sentences = useMemo(() => getTimedSentences(clip), [clip]);
  const activeIndex = useObservableSelector(playback.state, (state) =>
    state?.clipId === clip.id
      ? sentences.filter(({ startMs }) => startMs <= state.positionMs).length - 1
      : -1,
  );
  const variant = clip.translation ? 'footnote' : 'body';
  const color = clip.translation ? 'textSecondary' : 'textPrimary';

  return (
    <Text language={clip.sourceLanguage} variant={variant}>
      {sentences.map(({ text, startMs }, index) => (
        <Text
          key={index}
          role="link"
          accessibilityHint={t('clips.playSentenceHint')}
          aria-disabled={isRecording}
          language={clip.sourceLanguage}
          variant={variant}
          color={index === activeIndex ? 'accent' : color}
          onPress={isRecording ? undefined : () => playClip(startMs)}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}
