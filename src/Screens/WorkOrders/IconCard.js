import { StyleSheet, View } from 'react-native';
import Card from '../../Components/Card';
import IconTile from '../../Components/IconTile';
import Text from '../../Components/Text';
import { spacing } from '../../Theme/tokens';

const IconCard = ({ icon, tone, title, subtitle, numberOfLines, children }) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text numberOfLines={numberOfLines} role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text
          numberOfLines={numberOfLines}
          variant="caption"
          color={tone === 'error' ? 'error' : 'textSecondary'}
        >
          {subtitle}
        </Text>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});

export default IconCard;
