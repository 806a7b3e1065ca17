import { useController } from 'react-hook-form';
import BottomSheet from '../../../Components/BottomSheet';
import SelectField from '../../../Components/SelectField';
import useSheet from '../../../Hooks/useSheet';
import { useSearchAssigneesInfiniteQuery } from '../../../Store/assigneeEndpoints';
import { formatAssignee } from '../workOrderLabels';
import OptionSearchList from './OptionSearchList';

const EMPTY_STATE = {
  icon: 'people-outline',
  title: 'No people or groups yet',
  message: 'You can save this work order unassigned.',
};

const getAssigneeIcon = assignee =>
  assignee?.type === 'group' ? 'people-outline' : 'person-outline';

const describeAssignee = assignee => ({
  icon: getAssigneeIcon(assignee),
  title: assignee.isCurrentUser ? `${assignee.name} (me)` : assignee.name,
  subtitle: assignee.type === 'group' ? 'Group' : assignee.groupName,
});

const AssigneeField = ({ control }) => {
  const sheet = useSheet();
  const { field } = useController({ control, name: 'assignee' });
  const assignee = field.value;

  const selectAssignee = ({ type, id, name }) => {
    field.onChange({ type, id, name });
    sheet.close();
  };

  return (
    <>
      <SelectField
        label="Assigned to"
        icon={getAssigneeIcon(assignee)}
        placeholder="Unassigned"
        value={assignee && formatAssignee(assignee)}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      <BottomSheet
        fullHeight
        title="Assign to"
        visible={sheet.visible}
        onClose={sheet.close}
      >
        <OptionSearchList
          useSearchQuery={useSearchAssigneesInfiniteQuery}
          describeOption={describeAssignee}
          placeholder="Search people and groups"
          empty={EMPTY_STATE}
          selectedId={assignee?.id}
          onSelect={selectAssignee}
        />
      </BottomSheet>
    </>
  );
};

export default AssigneeField;
