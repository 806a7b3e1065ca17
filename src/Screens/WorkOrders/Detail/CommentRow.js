import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../../Components/Avatar';
import Text from '../../../Components/Text';
import { selectProfile } from '../../../Store/sessionSlice';
import { spacing } from '../../../Theme/tokens';
import { formatDateTime } from '../../../Utils/formatDate';
import UnsyncedTag from '../UnsyncedTag';

const CommentRow = ({ comment }) => {
  const isOwnComment = useSelector(selectProfile)?.userId === comment.authorId;

  return (
    <View style={styles.row}>
      <Avatar
        name={comment.authorName}
        tone={isOwnComment ? 'primary' : 'success'}
      />
      <View style={styles.content}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{comment.authorName}</Text>
          {` · ${formatDateTime(comment.createdAt)}`}
        </Text>
        <Text selectable>{comment.body}</Text>
        <UnsyncedTag record={comment} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, gap: 1 },
});

export default CommentRow;
