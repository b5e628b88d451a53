import { deleteFollowUp, saveFollowUp } from '../../database/summaryEdits';
import type { FollowUp } from '../../domain/followUp/followUp';
import { useAction, useServices } from '../../hooks';
import { DueDateButton, FollowUpCheckbox } from '../followUps';
import { EditableList } from './EditableList';

interface FollowUpListProps {
  visitId: string;
  followUps: readonly FollowUp[];
}

export function FollowUpList({ visitId, followUps }: FollowUpListProps) {
  const { database, platform } = useServices();
  const saveItem = useAction((id: string, text: string) =>
    saveFollowUp(database, { id, visitId, text, createdAt: platform.clock.getTimestamp() }),
  );
  const deleteItem = useAction((id: string) => deleteFollowUp(database, visitId, id));

  return (
    <EditableList
      kind="followUps"
      items={followUps}
      onSave={saveItem}
      onDelete={deleteItem}
      renderLeading={(item) => <FollowUpCheckbox followUp={{ isDone: false, ...item }} />}
      renderTrailing={(item) => {
        const followUp = followUps.find(({ id }) => id === item.id);
        return followUp && <DueDateButton followUp={followUp} />;
      }}
    />
  );
}
