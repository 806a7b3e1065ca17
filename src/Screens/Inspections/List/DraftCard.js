import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import IconButton from '../../../Components/IconButton';
import ProgressBar from '../../../Components/ProgressBar';
import Tag from '../../../Components/Tag';
import Text from '../../../Components/Text';
import useIsLargeText from '../../../Hooks/useIsLargeText';
import { spacing } from '../../../Theme/tokens';
import { describeDueDate, formatTimeAgo } from '../../../Utils/formatDate';
import { formatProgress } from '../inspectionLabels';

const DraftCard = ({ draft, onPress, onDiscardPress, style }) => {
  const { templateName, accountName, answeredCount, questionCount } = draft;
  const isLargeText = useIsLargeText();
  const due = draft.dueDate && describeDueDate(draft.dueDate);

  // The discard button is the card's sibling, because screen readers skip a nested button.
  return (
    <View style={style}>
      <Card onPress={onPress}>
        <View style={styles.heading}>
          <Text variant="cardTitle" numberOfLines={3} style={styles.title}>
            {templateName}
          </Text>
          {!isLargeText && <Tag label="Draft" tone="primary" />}
        </View>
        <View style={styles.details}>
          <Text color="textSecondary" numberOfLines={2}>
            {accountName}
          </Text>
          {due && (
            <Text variant="captionStrong" color={due.color}>
              {due.label}
            </Text>
          )}
        </View>
        <ProgressBar
          aria-hidden
          progress={answeredCount / questionCount}
          style={styles.progress}
        />
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {formatProgress(answeredCount, questionCount)}
          </Text>
          <Text variant="caption" color="textSecondary">
            Edited {formatTimeAgo(draft.updatedAt)}
          </Text>
        </View>
      </Card>
      <IconButton
        icon="trash-outline"
        iconSize={20}
        label="Discard draft"
        onPress={onDiscardPress}
        style={styles.discardButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingRight: 34,
  },
  title: { flex: 1 },
  progress: { marginVertical: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  discardButton: { position: 'absolute', top: 3, right: 0 },
});

export default DraftCard;
