import type { ConversationOptions } from '../../domain/interpreter/conversationState';
import type { Side } from '../../domain/interpreter/interpreterTurn';
import { useInterfaceLanguage } from '../../i18n';
import { SPEAKER_LABELS } from '../../i18n/speakerLabels';

const PALETTES = {
  me: {
    text: 'textPrimary',
    secondaryText: 'textSecondary',
    control: 'surfaceMuted',
    button: { foreground: 'textOnFill', background: 'accentFill' },
  },
  them: {
    text: 'textOnInverse',
    secondaryText: 'textSecondaryOnInverse',
    control: 'trackOnInverse',
    button: { foreground: 'surfaceInverse', background: 'textOnInverse' },
  },
} as const;

/** The user's half is labelled in the interface language, and the other in the counterpart's. */
export function useSideAppearance(side: Side, { languages }: ConversationOptions) {
  const interfaceLanguage = useInterfaceLanguage();
  const labelLanguage = side === 'me' ? interfaceLanguage : languages.them;
  return { labelLanguage, labels: SPEAKER_LABELS[labelLanguage], palette: PALETTES[side] };
}
