import ConfirmSheet from '../../Components/ConfirmSheet';
import IconButton from '../../Components/IconButton';
import ListRow from '../../Components/ListRow';
import useSheet from '../../Hooks/useSheet';
import { useDiscardRecordMutation } from '../../Store/syncEndpoints';
import { showErrorToast } from '../../Utils/toast';
import { RECORD_TYPES } from './recordTypes';

const DiscardRecordButton = ({ record, style }) => {
  const sheet = useSheet();
  const [discardRecord] = useDiscardRecordMutation();
  const { icon, discardMessage } = RECORD_TYPES[record.recordType];

  const handleConfirm = async () => {
    const { error } = await discardRecord(record);
    if (error) {
      showErrorToast("Couldn't discard it. Try again.");
    }
    sheet.close();
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        iconSize={20}
        label={`Discard ${record.title}`}
        onPress={sheet.open}
        style={style}
      />
      <ConfirmSheet
        destructive
        visible={sheet.visible}
        title="Discard this upload?"
        message={discardMessage}
        typedConfirmationLabel="Type DELETE to discard it"
        confirmTitle="Discard"
        onClose={sheet.close}
        onConfirm={handleConfirm}
      >
        <ListRow
          icon={icon}
          title={record.title}
          subtitle={record.accountName}
        />
      </ConfirmSheet>
    </>
  );
};

export default DiscardRecordButton;
