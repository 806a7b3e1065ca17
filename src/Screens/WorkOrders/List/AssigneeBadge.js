import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Avatar from '../../../Components/Avatar';
import Icon from '../../../Components/Icon';
import IconTile from '../../../Components/IconTile';
import { radius } from '../../../Theme/tokens';
import { formatAssignee } from '../workOrderLabels';

const BADGE_SIZE = 26;

const AssigneeBadge = ({ assignee }) => {
  const styles = useStyles();

  if (!assignee) {
    return (
      <View role="img" aria-label="Unassigned" style={styles.unassigned}>
        <Icon name="person-outline" size={13} color="textSecondary" />
      </View>
    );
  }

  return (
    <View role="img" aria-label={`Assigned to ${formatAssignee(assignee)}`}>
      {assignee.type === 'group' ? (
        <IconTile round icon="people" size={BADGE_SIZE} />
      ) : (
        <Avatar name={assignee.name} size={BADGE_SIZE} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  unassigned: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));

export default AssigneeBadge;
