import { canRequestCamera, isCameraRefused } from '../../Domain/photoRules';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListRow from '../ListRow';
import Notice from '../Notice';
import RowGroup from '../RowGroup';
import { CAMERA_ACCESS_MESSAGES, describeCaptureFailure } from './photoLabels';

const describeProgress = ({ photoNumber, totalCount }) =>
  totalCount > 1
    ? `Saving photo ${photoNumber} of ${totalCount}`
    : 'Saving photo';

/** Stays open beneath the picker, so that a failure appears beside the buttons that try again. */
const PhotoSourceSheet = ({ capture }) => {
  const { failure, progress } = capture;
  const { cameraAccess, isStorageLow } = capture.conditions;
  const isSaving = progress !== null;
  const cameraMessage = CAMERA_ACCESS_MESSAGES[cameraAccess];
  const isSettingsLinkVisible =
    isCameraRefused(cameraAccess) || failure?.code === 'permission_denied';

  return (
    <BottomSheet
      title="Add photo"
      visible={capture.isActive}
      onClose={capture.cancelCapture}
    >
      {failure && (
        <Notice
          role="alert"
          tone="error"
          icon="alert-circle-outline"
          {...describeCaptureFailure(failure)}
        />
      )}
      {isStorageLow && (
        <Notice
          tone="warning"
          icon="warning-outline"
          title="This phone is low on storage"
          message="New photos may not save. Free up some space before you take more."
        />
      )}
      {cameraMessage && (
        <Notice
          tone="warning"
          icon="videocam-off-outline"
          message={cameraMessage}
        />
      )}
      <RowGroup>
        {canRequestCamera(cameraAccess) && (
          <ListRow
            icon="camera-outline"
            title="Take photo"
            disabled={isSaving}
            onPress={capture.takePhoto}
          />
        )}
        <ListRow
          icon="images-outline"
          title="Choose from gallery"
          disabled={isSaving}
          onPress={capture.choosePhotos}
        />
        {isSettingsLinkVisible && (
          <ListRow
            icon="settings-outline"
            title="Open Settings"
            subtitle="Turn on camera access"
            onPress={capture.openSettings}
          />
        )}
      </RowGroup>
      <Button
        variant="secondary"
        title={isSaving ? describeProgress(progress) : 'Cancel'}
        loading={isSaving}
        onPress={capture.cancelCapture}
      />
    </BottomSheet>
  );
};

export default PhotoSourceSheet;
