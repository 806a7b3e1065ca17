import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '../Context/BottomInsetContext';
import { FooterHeightContext } from '../Context/FooterHeightContext';
import { spacing } from '../Theme/tokens';
import FormScrollView from './FormScrollView';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import StatusBanner from './StatusBanner';

/** The layout of a signed-in screen: header, status banner, body and an optional fixed footer. */
const Screen = ({
  headerContent,
  footer,
  scroll = false,
  scrollRef,
  showBanner = true,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = footer || isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <ScreenHeader onBack={() => navigation.goBack()} {...headerProps}>
        {headerContent}
      </ScreenHeader>
      {showBanner && <StatusBanner />}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            style={styles.body}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: spacing.screen + bottomInset },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <BottomInsetContext value={bottomInset}>
            <View style={styles.body}>{children}</View>
          </BottomInsetContext>
        )}
      </FooterHeightContext>
      {footer ? (
        <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
}));

export default Screen;
