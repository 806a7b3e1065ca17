import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../Components/Button';
import ConnectionErrorNotice from '../../Components/ConnectionErrorNotice';
import ProgressRing from '../../Components/ProgressRing';
import RowGroup from '../../Components/RowGroup';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import useSheet from '../../Hooks/useSheet';
import useSyncNow from '../../Hooks/useSyncNow';
import { selectProfile } from '../../Store/sessionSlice';
import { selectIsConnected, selectSyncStatus } from '../../Store/syncSlice';
import { spacing } from '../../Theme/tokens';
import DownloadRow from './DownloadRow';
import { FIRST_SYNC_ENTITIES, getFirstSyncProgress } from './firstSyncProgress';
import SignOutSheet from './SignOutSheet';

const FirstSyncScreen = () => {
  const profile = useSelector(selectProfile);
  const status = useSelector(selectSyncStatus);
  const isConnected = useSelector(selectIsConnected);
  const syncNow = useSyncNow({ showsErrorToast: false });
  const signOutSheet = useSheet();

  const errorCode = isConnected ? status.errorCode : 'offline';
  const hasFailed = Boolean(errorCode) && !status.isSyncing;
  const progress = getFirstSyncProgress(status.downloads);
  const percent = Math.floor(progress * 100);

  const failureActions = (
    <>
      <Button
        grow
        variant="secondary"
        title="Sign out"
        onPress={signOutSheet.open}
      />
      <Button grow title="Retry" icon="refresh" onPress={syncNow} />
    </>
  );

  return (
    <Screen
      scroll
      title="First sync"
      subtitle={profile.hostName}
      showBanner={false}
      footer={hasFailed && failureActions}
    >
      <View style={styles.summary}>
        <ProgressRing
          role="progressbar"
          aria-label="First sync"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          progress={progress}
          label={`${percent}%`}
          size={128}
          color={hasFailed ? 'warningFill' : 'primary'}
          style={styles.ring}
        />
        <Text role="heading" variant="title" align="center">
          {hasFailed
            ? "The download didn't finish"
            : 'Getting ready to work offline'}
        </Text>
        <Text color="textSecondary" align="center">
          {hasFailed
            ? 'Retry continues where it stopped.'
            : 'This happens once. Keep the app open.'}
        </Text>
      </View>
      {hasFailed && <ConnectionErrorNotice errorCode={errorCode} />}
      <RowGroup>
        {FIRST_SYNC_ENTITIES.map(({ name, title, icon }) => (
          <DownloadRow
            key={name}
            title={title}
            icon={icon}
            download={status.downloads[name]}
          />
        ))}
      </RowGroup>
      {!hasFailed && (
        <Button
          variant="link"
          title="Sign out"
          onPress={signOutSheet.open}
          style={styles.signOutLink}
        />
      )}
      <SignOutSheet
        visible={signOutSheet.visible}
        onClose={signOutSheet.close}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.card,
  },
  ring: { marginBottom: spacing.card },
  signOutLink: { alignSelf: 'center' },
});

export default FirstSyncScreen;
