import moment from 'moment';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../../Components/BottomSheet';
import Chip from '../../../Components/Chip';
import SelectField from '../../../Components/SelectField';
import useSheet from '../../../Hooks/useSheet';
import { spacing } from '../../../Theme/tokens';
import {
  formatDate,
  getCalendarDate,
  getDaysUntil,
} from '../../../Utils/formatDate';
import DueDateCalendar from './DueDateCalendar';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'Next week', dayOffset: 7 },
];
const DAY_NAME_BY_OFFSET = { 0: 'Today', 1: 'Tomorrow' };

const formatDueDate = dueDate => {
  const dayName =
    DAY_NAME_BY_OFFSET[getDaysUntil(dueDate)] ?? moment(dueDate).format('dddd');
  return `${dayName}, ${formatDate(dueDate)}`;
};

const DueDateField = ({ control }) => {
  const sheet = useSheet();
  const { field } = useController({ control, name: 'dueDate' });
  const dueDate = field.value;

  const selectDate = date => {
    field.onChange(date);
    sheet.close();
  };

  return (
    <>
      <SelectField
        label="Due date"
        icon="calendar-outline"
        placeholder="No due date"
        value={dueDate && formatDueDate(dueDate)}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      <BottomSheet
        title="Due date"
        visible={sheet.visible}
        onClose={sheet.close}
      >
        <View style={styles.shortcuts}>
          {SHORTCUTS.map(({ label, dayOffset }) => (
            <Chip
              key={label}
              label={label}
              isSelected={dueDate === getCalendarDate(dayOffset)}
              onPress={() => selectDate(getCalendarDate(dayOffset))}
              style={styles.shortcut}
            />
          ))}
        </View>
        <DueDateCalendar selectedDate={dueDate} onSelect={selectDate} />
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export default DueDateField;
