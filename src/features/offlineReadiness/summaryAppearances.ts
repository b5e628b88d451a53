import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SUMMARY_APPEARANCES = {
  actionRequired: { icon: TriangleAlert, tone: 'warning' },
  checking: { icon: Info, tone: 'neutral' },
  downloading: { icon: Download, tone: 'accent' },
  limited: { icon: Info, tone: 'accent' },
  ready: { icon: CircleCheck, tone: 'success' },
} as const;
