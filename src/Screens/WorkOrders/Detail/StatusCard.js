import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import IconTile from '../../../Components/IconTile';
import Text from '../../../Components/Text';
import { spacing } from '../../../Theme/tokens';

const StatusCard = ({ icon, tone, title, subtitle, children }) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text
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

export default StatusCard;
