import { useDispatch, useSelector } from 'react-redux';
import BottomSheet from '../../Components/BottomSheet';
import ListRow from '../../Components/ListRow';
import RowGroup from '../../Components/RowGroup';
import useSheet from '../../Hooks/useSheet';
import { saveAppearance, selectAppearance } from '../../Store/preferencesSlice';
import { showErrorToast } from '../../Utils/toast';

const OPTIONS_BY_APPEARANCE = {
  system: {
    title: 'System',
    subtitle: "Follows your phone's setting",
    icon: 'phone-portrait-outline',
  },
  light: {
    title: 'Light',
    subtitle: 'Easier to read in sunlight',
    icon: 'sunny-outline',
  },
  dark: {
    title: 'Dark',
    subtitle: 'Easier on the eyes in dim rooms',
    icon: 'moon-outline',
  },
};

const AppearanceRow = () => {
  const dispatch = useDispatch();
  const currentAppearance = useSelector(selectAppearance);
  const sheet = useSheet();

  const chooseAppearance = appearance => {
    sheet.close();
    dispatch(saveAppearance(appearance)).catch(() =>
      showErrorToast(
        "Couldn't save this choice. It lasts until you close the app.",
      ),
    );
  };

  return (
    <>
      <ListRow
        title="Appearance"
        icon="contrast-outline"
        value={OPTIONS_BY_APPEARANCE[currentAppearance].title}
        onPress={sheet.open}
      />
      <BottomSheet
        title="Appearance"
        visible={sheet.visible}
        onClose={sheet.close}
      >
        <RowGroup role="radiogroup">
          {Object.entries(OPTIONS_BY_APPEARANCE).map(([appearance, option]) => (
            <ListRow
              key={appearance}
              {...option}
              isSelected={appearance === currentAppearance}
              onPress={() => chooseAppearance(appearance)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
};

export default AppearanceRow;
