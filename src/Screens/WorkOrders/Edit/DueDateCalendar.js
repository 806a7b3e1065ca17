import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import Icon from '../../../Components/Icon';
import { fonts } from '../../../Theme/tokens';
import CalendarDay from './CalendarDay';

const createCalendarTheme = colors => ({
  calendarBackground: colors.surface,
  weekVerticalMargin: 0,
  monthTextColor: colors.text,
  textMonthFontFamily: fonts.semiBold,
  textMonthFontWeight: 'normal',
  textSectionTitleColor: colors.textSecondary,
  textDayHeaderFontFamily: fonts.medium,
});

const renderArrow = direction => (
  <Icon
    name={direction === 'left' ? 'chevron-back' : 'chevron-forward'}
    size={22}
    color="primary"
  />
);

const DueDateCalendar = ({ selectedDate, onSelect }) => {
  const { theme } = useTheme();

  return (
    <Calendar
      // Calendar reads its theme on mount only.
      key={theme.mode}
      theme={createCalendarTheme(theme.colors)}
      current={selectedDate ?? undefined}
      markedDates={
        selectedDate ? { [selectedDate]: { selected: true } } : undefined
      }
      // A constant height keeps the month arrows under the user's finger.
      showSixWeeks
      dayComponent={CalendarDay}
      renderArrow={renderArrow}
      onDayPress={day => onSelect(day.dateString)}
      style={styles.calendar}
    />
  );
};

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});

export default DueDateCalendar;
