import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import IconButton from '../../Components/IconButton';
import Text from '../../Components/Text';
import { BAR_MAX_FONT_SCALE, size, spacing } from '../../Theme/tokens';

const TEXT_PROPS = {
  align: 'center',
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

const ViewerFrame = ({ title, subtitle, action, footer, children }) => {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.frame}>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label="Close photo"
          color="text"
          iconSize={24}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.fill}>
          <Text role="heading" variant="header" {...TEXT_PROPS}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.fill}>{children}</View>
      <View style={styles.bar}>{footer}</View>
    </SafeAreaView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.scrim },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  fill: { flex: 1 },
  action: { width: size.touchTarget },
}));

export default ViewerFrame;
