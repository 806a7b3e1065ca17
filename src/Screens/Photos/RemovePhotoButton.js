import ConfirmSheet from '../../Components/ConfirmSheet';
import IconButton from '../../Components/IconButton';
import useSheet from '../../Hooks/useSheet';
import { useRemovePhotoMutation } from '../../Store/photoEndpoints';
import { showErrorToast } from '../../Utils/toast';

const describeRemovalError = ({ code }) =>
  code === 'photo_already_uploaded'
    ? "This photo has reached the site, so it can't be removed."
    : "Couldn't remove the photo. Try again.";

const RemovePhotoButton = ({ photoId, onRemoved }) => {
  const sheet = useSheet();
  const [removePhoto] = useRemovePhotoMutation();

  const handleConfirm = async () => {
    const { error } = await removePhoto(photoId);
    sheet.close();
    if (error) {
      showErrorToast(describeRemovalError(error));
    } else {
      onRemoved();
    }
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Remove photo"
        color="text"
        onPress={sheet.open}
      />
      <ConfirmSheet
        destructive
        icon="trash-outline"
        title="Remove this photo?"
        message="It won't be uploaded. This can't be undone."
        confirmTitle="Remove"
        visible={sheet.visible}
        onConfirm={handleConfirm}
        onClose={sheet.close}
      />
    </>
  );
};

export default RemovePhotoButton;
