import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import Text from '../../../Components/Text';
import { radius, spacing } from '../../../Theme/tokens';

// Longer text, at the default text size, is hard to read in half of a phone's width.
const MAX_SIDE_BY_SIDE_LENGTH = 80;

const LABELS_BY_FIELD = {
  description: { title: 'Description', emptyValue: 'No description' },
  assignee: { title: 'Assigned to', emptyValue: 'Unassigned' },
  resolution: {
    title: 'Resolution',
    emptyValue: 'Reopened',
    hint: 'Yours was added as a comment.',
  },
};

const ReplacedValue = ({ field, siteValue, userValue }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { title, emptyValue, hint } = LABELS_BY_FIELD[field];
  const siteText = siteValue || emptyValue;
  const userText = userValue || emptyValue;
  const isSideBySide =
    Math.max(siteText.length, userText.length) * fontScale <=
    MAX_SIDE_BY_SIDE_LENGTH;
  const valueStyle = [styles.value, isSideBySide && styles.column];

  return (
    <View style={styles.field}>
      <Text variant="fieldLabel">{title}</Text>
      <View style={[styles.values, isSideBySide && styles.row]}>
        <View style={[valueStyle, styles.siteValue]}>
          <Text variant="tag" color="textSecondary">
            On the site
          </Text>
          <Text selectable aria-label={`On the site: ${siteText}`}>
            {siteText}
          </Text>
        </View>
        <View style={[valueStyle, styles.userValue]}>
          <Text variant="tag" color="warning">
            Yours
          </Text>
          <Text selectable aria-label={`Yours: ${userText}`}>
            {userText}
          </Text>
        </View>
      </View>
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  values: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  value: { gap: 2, padding: spacing.gap, borderRadius: radius.input },
  siteValue: { backgroundColor: colors.background },
  userValue: { backgroundColor: colors.warningContainer },
}));

export default ReplacedValue;
