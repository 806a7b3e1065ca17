import { useController } from 'react-hook-form';
import { useSearchAssigneesInfiniteQuery } from '../../../Store/assigneeEndpoints';
import { formatAssignee } from '../workOrderLabels';
import SearchSelectField from './SearchSelectField';

const getAssigneeIcon = assignee =>
  assignee?.type === 'group' ? 'people-outline' : 'person-outline';

const ASSIGNEE_PICKER = {
  title: 'Assign to',
  placeholder: 'Search people and groups',
  useSearchQuery: useSearchAssigneesInfiniteQuery,
  describeOption: assignee => ({
    icon: getAssigneeIcon(assignee),
    title: assignee.isCurrentUser ? `${assignee.name} (me)` : assignee.name,
    subtitle: assignee.type === 'group' ? 'Group' : assignee.groupName,
  }),
  empty: {
    icon: 'people-outline',
    title: 'No people or groups yet',
    message: 'You can save this work order unassigned.',
  },
};

const AssigneeField = ({ control }) => {
  const { field } = useController({ control, name: 'assignee' });
  const assignee = field.value;

  return (
    <SearchSelectField
      label="Assigned to"
      icon={getAssigneeIcon(assignee)}
      placeholder="Unassigned"
      picker={ASSIGNEE_PICKER}
      value={assignee && formatAssignee(assignee)}
      selectedId={assignee?.id}
      onSelect={({ type, id, name }) => field.onChange({ type, id, name })}
      onClear={() => field.onChange(null)}
    />
  );
};

export default AssigneeField;
