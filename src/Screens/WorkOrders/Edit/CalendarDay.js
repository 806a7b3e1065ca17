import { makeStyles } from '@rneui/themed';
import moment from 'moment';
import { View } from 'react-native';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import { BAR_MAX_FONT_SCALE, radius, size } from '../../../Theme/tokens';

const TEXT_COLOR_BY_STATE = {
  selected: 'onPrimary',
  today: 'primary',
  disabled: 'textSecondary',
};

/** Replaces the library's 32-point day. Its `state` is 'disabled' for a day of an adjacent month. */
const CalendarDay = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  const isSelected = Boolean(marking?.selected);
  const dayState = isSelected ? 'selected' : state;

  return (
    <Touchable
      aria-label={moment(date.dateString).format('dddd, MMMM D, YYYY')}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, styles[dayState]]}>
        <Text
          variant={dayState === 'disabled' ? 'body' : 'label'}
          color={TEXT_COLOR_BY_STATE[dayState]}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
  today: { backgroundColor: colors.primaryContainer },
}));

export default CalendarDay;
