import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../../Components/IconButton';
import TextField from '../../../Components/TextField';
import UnsavedChangesSheet from '../../../Components/UnsavedChangesSheet';
import { countCharacters } from '../../../Domain/text';
import useSingleFlight from '../../../Hooks/useSingleFlight';
import useUnsavedChangesGuard from '../../../Hooks/useUnsavedChangesGuard';
import { useAddCommentMutation } from '../../../Store/workOrderEndpoints';
import {
  describeTextError,
  getCounterLimit,
} from '../../../Utils/textValidation';
import { saveOrReportError } from '../saveOrReportError';
import useInputBackup from '../useInputBackup';

const CommentComposer = ({ workOrderId, isEditable }) => {
  const [body, setBody] = useState('');
  const [addComment] = useAddCommentMutation();
  const hasText = countCharacters(body) > 0;
  const error = describeTextError('comment', body);
  const guard = useUnsavedChangesGuard(hasText);
  useInputBackup({
    backupKey: `${workOrderId}/comment`,
    getUnsavedInput: () => body,
    onRestore: setBody,
  });

  const sendComment = useSingleFlight(async () => {
    if (await saveOrReportError(addComment({ workOrderId, body }))) {
      // Keeps what was typed while the comment was being saved.
      setBody(currentBody => currentBody.replace(body, ''));
    }
  });

  // A comment that was begun before a sync closed the order can still be sent.
  if (!isEditable && !hasText) {
    return null;
  }

  return (
    <>
      <TextField
        multiline
        variant="pill"
        aria-label="Add comment"
        placeholder="Add comment"
        value={body}
        error={error}
        maxCount={getCounterLimit('comment', body)}
        onChangeText={setBody}
        trailing={
          <IconButton
            icon="send"
            label="Send comment"
            color={hasText ? 'primary' : 'textSecondary'}
            disabled={!hasText || Boolean(error)}
            onPress={sendComment}
            style={styles.sendButton}
          />
        }
      />
      <UnsavedChangesSheet guard={guard} />
    </>
  );
};

const styles = StyleSheet.create({
  sendButton: { alignSelf: 'flex-end' },
});

export default CommentComposer;
