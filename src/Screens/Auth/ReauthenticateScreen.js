import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import ConnectionErrorNotice from '../../Components/ConnectionErrorNotice';
import IconTile from '../../Components/IconTile';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import { reauthenticate, selectProfile } from '../../Store/sessionSlice';
import { syncNow } from '../../Store/syncSlice';
import { spacing } from '../../Theme/tokens';
import PasswordField from './PasswordField';
import useCredentialsForm from './useCredentialsForm';

const ReauthenticateScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const { control, submitForm, isSubmitting, errorCode } = useCredentialsForm({
    defaultValues: { password: '' },
    wrongCredentialsMessage: 'Wrong password. Your administrator can reset it.',
    onSubmit: async ({ password }) => {
      await dispatch(reauthenticate(password));
      dispatch(syncNow());
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen
      scroll
      title="Session expired"
      subtitle={profile.hostName}
      back="close"
      showBanner={false}
      footer={
        <Button
          grow
          title="Continue sync"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card style={styles.card}>
        <IconTile icon="key-outline" />
        <Text role="heading" variant="title">
          Enter your password
        </Text>
        <Text color="textSecondary">
          The site needs the password for{' '}
          <Text variant="label">{profile.username}</Text> again. Your work is
          saved on this phone.
        </Text>
        <PasswordField control={control} onSubmitEditing={submitForm} />
        {errorCode && <ConnectionErrorNotice errorCode={errorCode} />}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.screen },
});

export default ReauthenticateScreen;
