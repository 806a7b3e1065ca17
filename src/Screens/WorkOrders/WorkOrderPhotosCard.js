import { StyleSheet, View } from 'react-native';
import Card from '../../Components/Card';
import PhotoCount from '../../Components/Photos/PhotoCount';
import PhotoStrip from '../../Components/Photos/PhotoStrip';
import Text from '../../Components/Text';
import { spacing } from '../../Theme/tokens';

const WorkOrderPhotosCard = ({ photos, onAddPress }) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <Text role="heading" variant="cardTitle">
        Photos
      </Text>
      {onAddPress && (
        <PhotoCount ownerType="workOrder" photoCount={photos.length} />
      )}
    </View>
    <PhotoStrip
      isUploadStateVisible
      ownerType="workOrder"
      photos={photos}
      onAddPress={onAddPress}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default WorkOrderPhotosCard;
