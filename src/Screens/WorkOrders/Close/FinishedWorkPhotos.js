import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import IconTile from '../../../Components/IconTile';
import Text from '../../../Components/Text';
import { getRemainingPhotoCount } from '../../../Domain/photoRules';
import { spacing } from '../../../Theme/tokens';
import useWorkOrderPhotos from '../useWorkOrderPhotos';
import WorkOrderPhotosCard from '../WorkOrderPhotosCard';

/** Prompts for a photo until one is added here, because the earlier photos usually show the fault. */
const FinishedWorkPhotos = ({ workOrderId }) => {
  const styles = useStyles();
  const [openedAt] = useState(Date.now);
  const { photos, addPhotos } = useWorkOrderPhotos(workOrderId);
  const hasNewPhoto = photos.some(
    photo => Date.parse(photo.takenAt) >= openedAt,
  );

  if (hasNewPhoto || getRemainingPhotoCount('workOrder', photos.length) === 0) {
    return <WorkOrderPhotosCard photos={photos} onAddPress={addPhotos} />;
  }

  return (
    <Card style={styles.prompt}>
      <IconTile icon="camera-outline" />
      <Text role="heading" variant="cardTitle" align="center">
        Show the finished work
      </Text>
      <Text color="textSecondary" align="center">
        A photo is optional, and it saves a second visit to check.
      </Text>
      <Button
        compact
        variant="secondary"
        title="Add photo"
        onPress={addPhotos}
      />
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  prompt: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: 22,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));

export default FinishedWorkPhotos;
