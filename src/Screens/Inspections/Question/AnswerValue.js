import { StyleSheet, View } from 'react-native';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import { isAnswered, isFailed, isPassed } from '../../../Domain/answerRules';
import { formatAllowedRange, formatAnswer } from '../inspectionLabels';

const getAppearance = (question, answer) => {
  if (isFailed(question, answer)) {
    return { color: 'error', icon: 'close-circle', outcome: 'Failed' };
  }
  if (isPassed(question, answer)) {
    return { color: 'success', icon: 'checkmark-circle', outcome: 'Passed' };
  }
  return answer.na || !isAnswered(question, answer)
    ? { color: 'textSecondary', icon: 'remove-circle-outline' }
    : { color: 'text' };
};

const AnswerValue = ({ question, answer }) => {
  const { color, icon, outcome } = getAppearance(question, answer);
  const text = formatAnswer(question, answer);
  const allowedRange = formatAllowedRange(question);
  const isProse = question.type === 'text' && !icon;

  return (
    <View style={styles.row}>
      <View style={styles.value}>
        {icon && <Icon allowFontScaling name={icon} color={color} />}
        <Text
          selectable
          variant={isProse ? 'body' : 'label'}
          color={color}
          aria-label={outcome && `${text}, ${outcome}`}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {allowedRange && (
        <Text variant="caption" color="textSecondary">
          Allowed: {allowedRange}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  value: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  text: { flexShrink: 1 },
});

export default AnswerValue;
