import BottomSheet from '../../../Components/BottomSheet';
import SelectField from '../../../Components/SelectField';
import useSheet from '../../../Hooks/useSheet';
import OptionSearchList from './OptionSearchList';

/** A SelectField that opens a searchable sheet. `picker` holds its `title` and OptionSearchList's props. */
const SearchSelectField = ({
  picker: { title, ...listProps },
  selectedId,
  onSelect,
  ...selectFieldProps
}) => {
  const sheet = useSheet();

  const handleSelect = option => {
    onSelect(option);
    sheet.close();
  };

  return (
    <>
      <SelectField {...selectFieldProps} onPress={sheet.open} />
      <BottomSheet
        fullHeight
        title={title}
        visible={sheet.visible}
        onClose={sheet.close}
      >
        <OptionSearchList
          {...listProps}
          selectedId={selectedId}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </>
  );
};

export default SearchSelectField;
