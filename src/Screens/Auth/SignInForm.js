import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import ConnectionErrorNotice from '../../Components/ConnectionErrorNotice';
import FormTextField from '../../Components/FormTextField';
import Text from '../../Components/Text';
import { parseHostName } from '../../Domain/hostName';
import { signIn } from '../../Store/sessionSlice';
import { radius, spacing } from '../../Theme/tokens';
import PasswordField from './PasswordField';
import useCredentialsForm from './useCredentialsForm';

const HOST_NAME_RULES = {
  required: "Enter your organisation's host name.",
  validate: text =>
    parseHostName(text) !== null || 'Enter a host name like ops.example.com.',
};
const USERNAME_RULES = {
  validate: text => text.trim() !== '' || 'Enter your user name.',
};
const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

const SignInForm = () => {
  const dispatch = useDispatch();
  const { control, setFocus, submitForm, isSubmitting, errorCode } =
    useCredentialsForm({
      defaultValues: { hostName: '', username: '', password: '' },
      wrongCredentialsMessage: 'Wrong user name or password.',
      onSubmit: values => dispatch(signIn(values)),
    });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        Sign in
      </Text>
      <FormTextField
        control={control}
        name="hostName"
        rules={HOST_NAME_RULES}
        label="Host name"
        icon="globe-outline"
        placeholder="ops.example.com"
        inputMode="url"
        onSubmitEditing={() => setFocus('username')}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="username"
        rules={USERNAME_RULES}
        label="User name"
        icon="person-outline"
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      {errorCode && <ConnectionErrorNotice errorCode={errorCode} />}
      <Button
        title="Sign in"
        loading={isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.card, padding: 20, borderRadius: radius.sheet },
  button: { marginTop: spacing.xs },
});

export default SignInForm;
