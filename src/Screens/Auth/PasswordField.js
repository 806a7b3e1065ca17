import FormTextField from '../../Components/FormTextField';

const RULES = { required: 'Enter your password.' };

const PasswordField = fieldProps => (
  <FormTextField
    name="password"
    rules={RULES}
    label="Password"
    icon="lock-closed-outline"
    secureTextEntry
    autoCapitalize="none"
    autoComplete="current-password"
    autoCorrect={false}
    returnKeyType="go"
    {...fieldProps}
  />
);

export default PasswordField;
