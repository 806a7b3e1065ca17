import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Card from '../../../Components/Card';
import Text from '../../../Components/Text';
import { spacing } from '../../../Theme/tokens';

const QuestionFrame = ({
  text,
  required = false,
  hasError = false,
  trailing,
  children,
}) => {
  const styles = useStyles();

  return (
    <Card
      role="group"
      aria-label={`Question: ${text}`}
      style={[styles.card, hasError && styles.invalid]}
    >
      <View style={styles.heading}>
        <Text
          variant="cardTitle"
          aria-label={required ? `${text}, required` : undefined}
          style={styles.text}
        >
          {text}
          {required && (
            <Text variant="cardTitle" color="error">
              {'\u00a0*'}
            </Text>
          )}
        </Text>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {children}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.gap },
  invalid: { borderColor: colors.error },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  trailing: { alignSelf: 'flex-start' },
}));

export default QuestionFrame;
