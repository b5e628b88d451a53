import { deleteKeyPoint, saveKeyPoint } from '../../database/summaryEdits';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { EditableList } from './EditableList';

export function KeyPointList({ visit }: { visit: Visit }) {
  const { database } = useServices();
  const saveItem = useAction((id: string, text: string) =>
    saveKeyPoint(database, visit.id, { id, text }),
  );
  const deleteItem = useAction((id: string) => deleteKeyPoint(database, visit.id, id));
  return (
    <EditableList
      kind="keyPoints"
      items={visit.summary?.keyPoints ?? []}
      onSave={saveItem}
      onDelete={deleteItem}
    />
  );
}
