import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRegisterOpenSheet } from '../Context/SheetHostContext';
import useBackButton from '../Hooks/useBackButton';
import SheetContent from './SheetContent';
import SheetSurface from './SheetSurface';

/**
 * A sheet drawn by the nearest SheetHost. It is not a native Modal, because iOS cannot present a
 * photo picker or a second modal while one is being dismissed.
 *
 * The portal applies new `children` one commit late, so the state of a TextInput must be in a
 * component inside the sheet.
 */
const BottomSheet = ({ visible, onClose, ...contentProps }) => {
  const sheetId = useId();
  const registerOpenSheet = useRegisterOpenSheet();
  const [isMounted, setIsMounted] = useState(false);
  // The content stays as it was during the closing animation, when its record may be gone.
  const lastVisiblePropsRef = useRef(contentProps);

  useEffect(() => {
    if (visible) {
      lastVisiblePropsRef.current = contentProps;
    }
  });

  useEffect(() => {
    if (visible && !isMounted) {
      Keyboard.dismiss();
      setIsMounted(true);
    }
  }, [visible, isMounted]);

  useEffect(
    () => (visible ? registerOpenSheet() : undefined),
    [visible, registerOpenSheet],
  );

  useBackButton(visible ? onClose : null);

  if (!isMounted) {
    return null;
  }

  const displayedProps = visible ? contentProps : lastVisiblePropsRef.current;

  return (
    <Portal>
      <SheetSurface
        // The portal host renders its sheets as a list and gives them no keys.
        key={sheetId}
        visible={visible}
        fullHeight={displayedProps.fullHeight}
        onDismiss={onClose}
        onClosed={() => setIsMounted(false)}
      >
        <SheetContent {...displayedProps} onClose={onClose} />
      </SheetSurface>
    </Portal>
  );
};

export default BottomSheet;
