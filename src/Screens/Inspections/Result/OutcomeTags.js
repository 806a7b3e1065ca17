import { StyleSheet, View } from 'react-native';
import Tag from '../../../Components/Tag';
import { countOutcomes } from '../../../Domain/answerRules';

const OutcomeTags = ({ questions, answers, style, children }) => {
  const { passedCount, failedCount, notApplicableCount } = countOutcomes(
    questions,
    answers,
  );

  return (
    <View style={[styles.tags, style]}>
      {passedCount > 0 && (
        <Tag tone="success" label={`${passedCount} passed`} />
      )}
      {failedCount > 0 && <Tag tone="error" label={`${failedCount} failed`} />}
      {notApplicableCount > 0 && <Tag label={`${notApplicableCount} N/A`} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default OutcomeTags;
