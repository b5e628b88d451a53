import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateVisit } from '../../database/visits';
import { getLocalizedText } from '../../domain/language/language';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Checkbox, ListGroup, SectionHeader } from '../../ui';

export function CheckpointSection({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const interfaceLanguage = useInterfaceLanguage();

  const setCheckpoint = useAction((checkpointId: string, isCompleted: boolean) => {
    platform.haptics.playEffect('selection');
    return updateVisit(database, visit.id, ({ completedCheckpointIds }) => {
      const otherIds = completedCheckpointIds.filter((id) => id !== checkpointId);
      return { completedCheckpointIds: isCompleted ? [...otherIds, checkpointId] : otherIds };
    });
  });

  if (!visit.template?.checkpoints.length) return null;
  return (
    <View>
      <SectionHeader title={t('visit.checkpoints')} />
      <ListGroup>
        {visit.template.checkpoints.map(({ id, label }) => (
          <Checkbox
            key={id}
            label={getLocalizedText(label, interfaceLanguage)}
            isChecked={visit.completedCheckpointIds.includes(id)}
            onChange={(isChecked) => setCheckpoint(id, isChecked)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
