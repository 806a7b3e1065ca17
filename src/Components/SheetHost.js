import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHostContext } from '../Context/SheetHostContext';

/** Draws the bottom sheets of its descendants above `children`, and hides `children` from screen readers meanwhile. */
const SheetHost = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <View style={styles.fill}>
        <PortalProvider>
          <View
            aria-hidden={openSheetCount > 0}
            collapsable={false}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </SheetHostContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});

export default SheetHost;
