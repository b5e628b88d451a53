import type { Clip } from './clip';

/** What a clip still lacks, and why. */
export type ClipNotice =
  | 'waiting'
  | 'transcribing'
  | 'translating'
  | 'noSpeech'
  | 'notTranslated'
  | 'speechModelMissing'
  | 'translationModelMissing'
  | 'speechDenied'
  | 'speechUnsupported'
  | 'translationUnsupported'
  | 'transcriptionFailed'
  | 'translationFailed';

function getCompletedNotice(clip: Clip): ClipNotice | null {
  if (clip.translation !== '') return null;
  if (clip.transcript === '') return 'noSpeech';
  return clip.sourceLanguage === clip.targetLanguage ? null : 'notTranslated';
}

/** Returns null when the clip has its transcript and needs nothing more. */
export function getClipNotice(clip: Clip): ClipNotice | null {
  const hasTranscript = clip.transcript !== '';
  if (clip.status === 'done') return getCompletedNotice(clip);
  if (clip.status === 'transcribing') return hasTranscript ? 'translating' : 'transcribing';

  switch (clip.errorCode) {
    case null:
      return 'waiting';
    case 'modelMissing':
      return hasTranscript ? 'translationModelMissing' : 'speechModelMissing';
    case 'denied':
      return 'speechDenied';
    case 'unsupported':
      return hasTranscript ? 'translationUnsupported' : 'speechUnsupported';
    case 'failed':
      return hasTranscript ? 'translationFailed' : 'transcriptionFailed';
  }
}
