import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Text from '../../../Components/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '../../../Theme/tokens';

/** The end of a numeric field: its unit, then its buttons. */
const FieldSuffix = ({ text, children }) => {
  const styles = useStyles();

  return (
    <>
      {text ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  text: { maxWidth: '30%', marginRight: spacing.md },
  buttons: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));

export default FieldSuffix;
