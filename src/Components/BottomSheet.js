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
  // 'closed', 'open' or 'closing'. The library cannot cancel its closing animation, so a sheet that
  // is shown again during that animation waits for it to end.
  const [phase, setPhase] = useState('closed');
  // The content stays as it was during the closing animation, when its record may be gone.
  const lastVisiblePropsRef = useRef(contentProps);

  useEffect(() => {
    if (visible) {
      lastVisiblePropsRef.current = contentProps;
    }
  });

  useEffect(() => {
    if (visible && phase === 'closed') {
      Keyboard.dismiss();
      setPhase('open');
    } else if (!visible && phase === 'open') {
      setPhase('closing');
    }
  }, [visible, phase]);

  useEffect(
    () => (visible ? registerOpenSheet() : undefined),
    [visible, registerOpenSheet],
  );

  useBackButton(visible ? onClose : null);

  if (phase === 'closed') {
    return null;
  }

  const isOpen = visible && phase === 'open';
  const displayedProps = isOpen ? contentProps : lastVisiblePropsRef.current;

  return (
    <Portal>
      <SheetSurface
        // The portal host renders its sheets as a list and gives them no keys.
        key={sheetId}
        visible={isOpen}
        fullHeight={displayedProps.fullHeight}
        onDismiss={onClose}
        onClosed={() => setPhase('closed')}
      >
        <SheetContent {...displayedProps} onClose={onClose} />
      </SheetSurface>
    </Portal>
  );
};

export default BottomSheet;
