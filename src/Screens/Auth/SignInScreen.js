import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footnote from '../../Components/Footnote';
import FormScrollView from '../../Components/FormScrollView';
import Logo from '../../Components/Logo';
import Text from '../../Components/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '../../Theme/tokens';
import SignInForm from './SignInForm';

const FORM_OVERLAP = 60;
const SHORT_WINDOW_HEIGHT = 740;

const SignInScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FormScrollView
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={[styles.brand, isShortWindow && styles.shortBrand]}>
          <Logo size={isShortWindow ? 48 : 72} />
          <Text variant="display" color="onHeader" style={styles.productName}>
            Walkdown
          </Text>
          <Text
            color="onHeaderSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            align="center"
          >
            Inspections and work orders, anywhere
          </Text>
        </View>
        <View style={styles.content}>
          <SignInForm />
          <Footnote>
            {
              'Your administrator can give you the host name.\nThe first sign-in needs a connection.'
            }
          </Footnote>
        </View>
      </FormScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  scrollView: { flex: 1, backgroundColor: colors.background },
  brand: {
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: 40,
    paddingBottom: FORM_OVERLAP + 40,
    backgroundColor: colors.header,
  },
  shortBrand: {
    paddingTop: spacing.sm,
    paddingBottom: FORM_OVERLAP + spacing.screen,
  },
  productName: { marginTop: spacing.card, marginBottom: 2 },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.sm,
    marginTop: -FORM_OVERLAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
}));

export default SignInScreen;
