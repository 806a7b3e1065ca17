import { makeStyles, useTheme } from '@rneui/themed';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { radius, spacing } from '../Theme/tokens';

const FULL_HEIGHT_RATIO = 0.86;
const BACKDROP_PROPS = { role: 'button', 'aria-label': 'Dismiss sheet' };

/** Slides in on mount. `onDismiss` reports a swipe or a backdrop press, and `onClosed` the end of the closing animation. */
const SheetSurface = ({
  visible,
  fullHeight,
  onDismiss,
  onClosed,
  children,
}) => {
  const styles = useStyles();
  const { theme } = useTheme();
  const sheetRef = useRef(null);
  // The library positions the sheet only when the sheet's own layout changes. A size that comes from
  // state changes after the library has measured a rotated or resized window.
  const [hostLayout, setHostLayout] = useState(null);
  const sheetSize = hostLayout && {
    width: hostLayout.width,
    height: fullHeight ? hostLayout.height * FULL_HEIGHT_RATIO : undefined,
  };

  useEffect(() => {
    if (visible) {
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [visible]);

  return (
    <View
      aria-hidden={!visible}
      onAccessibilityEscape={onDismiss}
      onLayout={event => setHostLayout(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        // The pan gesture would take the scrolling of a full-height sheet's list.
        gestureEnabled={!fullHeight}
        // The library adds a back handler on each layout and removes only the last, so BottomSheet has its own.
        closeOnPressBack={false}
        disableElevation
        overlayColor={theme.colors.scrim}
        defaultOverlayOpacity={0.55}
        backdropProps={BACKDROP_PROPS}
        containerStyle={[styles.sheet, sheetSize]}
        indicatorStyle={styles.handle}
        onBeforeClose={() => visible && onDismiss()}
        onClose={onClosed}
      >
        {children}
      </ActionSheet>
      {/* Takes the second tap of a double tap while the sheet closes. */}
      {!visible && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  touchBlocker: { position: 'absolute', inset: 0, zIndex: 1000 },
}));

export default SheetSurface;
