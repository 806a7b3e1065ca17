import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import Button from '../../../Components/Button';
import PhotoStrip from '../../../Components/Photos/PhotoStrip';
import usePhotoActions from '../../../Hooks/usePhotoActions';
import { spacing } from '../../../Theme/tokens';
import LongTextField from '../Inputs/LongTextField';

/** The note and photos of an answer. Each is a link until it has content. */
const AnswerAttachments = ({ question, answer, photos, onChange }) => {
  const { addPhotos } = usePhotoActions();
  const [isEditingNote, setIsEditingNote] = useRecyclingState(false, [
    question.id,
  ]);
  const isNoteVisible = isEditingNote || Boolean(answer.note);
  const isAddTileVisible =
    photos.length > 0 || (question.type === 'photo' && !answer.na);

  const handleAddPhoto = () =>
    addPhotos({
      ownerType: 'answer',
      ownerId: answer.id,
      photoCount: photos.length,
    });

  return (
    <>
      {isNoteVisible && (
        <LongTextField
          key={question.id}
          aria-label="Note"
          variant="filled"
          placeholder="What did you see?"
          autoFocus={isEditingNote}
          name="note"
          value={answer.note ?? ''}
          onChangeText={note => onChange({ ...answer, note })}
          onFocus={() => setIsEditingNote(true)}
        />
      )}
      <PhotoStrip
        ownerType="answer"
        photos={photos}
        isCountVisible={photos.length > 0}
        isAddTileVisible={isAddTileVisible}
        onAddPress={handleAddPhoto}
      />
      {!(isNoteVisible && isAddTileVisible) && (
        <View style={styles.links}>
          {!isNoteVisible && (
            <Button
              variant="link"
              icon="create-outline"
              title="Add note"
              onPress={() => setIsEditingNote(true)}
            />
          )}
          {!isAddTileVisible && (
            <Button
              variant="link"
              icon="camera-outline"
              title="Add photo"
              onPress={handleAddPhoto}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The padding contains the links' hitSlop, which cannot extend past their parent.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.screen,
    paddingVertical: 6,
    marginVertical: -spacing.sm,
  },
});

export default AnswerAttachments;
