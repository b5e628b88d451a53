import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import type { PlanSource } from './useSavePlan';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

export function SourceRows({ onSelect }: { onSelect: (source: PlanSource) => void }) {
  const { t } = useTranslation();
  return SOURCES.map(({ source, icon }) => (
    <ListRow
      key={source}
      icon={icon}
      title={t(`planImport.sources.${source}.title`)}
      subtitle={t(`planImport.sources.${source}.hint`)}
      onPress={() => onSelect(source)}
    />
  ));
}
