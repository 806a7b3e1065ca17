import Button from '../../Components/Button';
import ConfirmSheet from '../../Components/ConfirmSheet';
import useSheet from '../../Hooks/useSheet';
import { useRemovePhotoMutation } from '../../Store/photoEndpoints';
import { formatCount } from '../../Utils/formatNumber';
import { showErrorToast } from '../../Utils/toast';

const RemoveRejectedPhotosButton = ({ photoIds }) => {
  const sheet = useSheet();
  const [removePhoto] = useRemovePhotoMutation();
  const title = `Remove ${formatCount(photoIds.length, 'photo')}`;

  const handleConfirm = async () => {
    const results = await Promise.all(
      photoIds.map(photoId => removePhoto(photoId)),
    );
    if (results.some(result => result.error)) {
      showErrorToast("Couldn't remove every photo. Try again.");
    }
    sheet.close();
  };

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="image-outline"
        title={title}
        onPress={sheet.open}
      />
      <ConfirmSheet
        destructive
        visible={sheet.visible}
        icon="image-outline"
        title={`${title}?`}
        message="Only photos that can't be uploaded are removed. The rest of the record is kept."
        confirmTitle="Remove"
        onClose={sheet.close}
        onConfirm={handleConfirm}
      />
    </>
  );
};

export default RemoveRejectedPhotosButton;
