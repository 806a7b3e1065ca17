import { useNavigation } from '@react-navigation/native';
import BottomSheet from '../../../Components/BottomSheet';
import Button from '../../../Components/Button';
import ListRow from '../../../Components/ListRow';
import useSheet from '../../../Hooks/useSheet';
import DiscardDraftSheet from '../DiscardDraftSheet';
import FirstUnansweredRow from './FirstUnansweredRow';

const DraftMenu = ({ sheet, inspection, onShowQuestion }) => {
  const navigation = useNavigation();
  const discardSheet = useSheet();

  return (
    <>
      <BottomSheet
        visible={sheet.visible}
        title="Draft options"
        onClose={sheet.close}
      >
        <FirstUnansweredRow
          inspection={inspection}
          onPress={question => {
            sheet.close();
            onShowQuestion(question);
          }}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Discard draft"
          titleColor="error"
          showChevron={false}
          onPress={() => {
            sheet.close();
            discardSheet.open();
          }}
        />
        <Button variant="secondary" title="Cancel" onPress={sheet.close} />
      </BottomSheet>
      <DiscardDraftSheet
        visible={discardSheet.visible}
        draft={inspection}
        onClose={discardSheet.close}
        onDiscarded={navigation.goBack}
      />
    </>
  );
};

export default DraftMenu;
