import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../Components/Avatar';
import Card from '../../Components/Card';
import DetailField from '../../Components/DetailField';
import DetailGrid from '../../Components/DetailGrid';
import Divider from '../../Components/Divider';
import Text from '../../Components/Text';
import { useGetCurrentResourceQuery } from '../../Store/profileEndpoints';
import { selectProfile } from '../../Store/sessionSlice';
import { spacing } from '../../Theme/tokens';

const LONG_NAME_LENGTH = 20;

const ProfileCard = () => {
  const { displayName, username, hostName, tenant } =
    useSelector(selectProfile);
  const { data: resource } = useGetCurrentResourceQuery();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={displayName} size={56} />
        <View style={styles.names}>
          <Text
            role="heading"
            variant={displayName.length > LONG_NAME_LENGTH ? 'header' : 'title'}
          >
            {displayName}
          </Text>
          <Text color="textSecondary">
            {resource?.groupName
              ? `${username} · ${resource.groupName}`
              : username}
          </Text>
        </View>
      </View>
      <Divider />
      <DetailGrid>
        <DetailField fitContent label="Organisation" value={tenant.name} />
        <DetailField fitContent label="Host name" value={hostName} />
      </DetailGrid>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  names: { flex: 1 },
});

export default ProfileCard;
