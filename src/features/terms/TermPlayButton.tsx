import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import type { Term } from '../../domain/terms/visitTerm';
import { useObservableSelector, useServices } from '../../hooks';
import { formatTerm } from '../../i18n';
import { IconButton } from '../../ui';
import { useClipPlayback } from '../clips';

interface TermPlayButtonProps {
  term: Term;
  audio: Pick<Clip, 'id' | 'audioPath'>;
  /** Terms can share a recording. Only the selected one displays its playback state. */
  isSelected: boolean;
  onSelect: () => void;
}

export function TermPlayButton({ term, audio, isSelected, onSelect }: TermPlayButtonProps) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback(audio);
  const isAudioPlaying = useObservableSelector(
    playback.state,
    (state) => state?.clipId === audio.id && state.isPlaying,
  );
  const isPlaying = isSelected && isAudioPlaying;

  function playSentence() {
    onSelect();
    playClip(term.evidence?.startMs);
  }

  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? t('clips.pause') : t('terms.play', { term: formatTerm(t, term.value) })}
      variant="secondary"
      isIconFilled
      disabled={isRecording}
      onPress={() => (isPlaying ? playback.pausePlayback() : playSentence())}
    />
  );
}
