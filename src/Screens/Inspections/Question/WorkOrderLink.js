import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import { radius, size, spacing } from '../../../Theme/tokens';
import { STATUS_APPEARANCE } from '../../WorkOrders/workOrderLabels';

const WorkOrderLink = ({ workOrder, label, icon, color }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const details = `${STATUS_APPEARANCE[workOrder.status].label} · ${workOrder.assigneeName ?? 'Unassigned'}`;

  return (
    <Touchable
      aria-label={`${label}, ${details}`}
      onPress={() =>
        navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id })
      }
      style={styles.link}
    >
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="fieldLabel" color={color}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  link: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));

export default WorkOrderLink;
