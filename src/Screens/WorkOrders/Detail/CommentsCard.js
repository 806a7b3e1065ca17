import { StyleSheet } from 'react-native';
import Card from '../../../Components/Card';
import FieldError from '../../../Components/FieldError';
import Text from '../../../Components/Text';
import { useListCommentsQuery } from '../../../Store/workOrderEndpoints';
import { spacing } from '../../../Theme/tokens';
import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';

const CommentsCard = ({ workOrderId, isEditable }) => {
  const { data: comments, isError } = useListCommentsQuery(workOrderId);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        Comments
      </Text>
      {isError && (
        <FieldError message="Couldn't load the comments. Open this work order again." />
      )}
      {comments?.map(comment => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
      {comments?.length === 0 && !isEditable && (
        <Text color="textSecondary">No comments were added.</Text>
      )}
      <CommentComposer workOrderId={workOrderId} isEditable={isEditable} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default CommentsCard;
