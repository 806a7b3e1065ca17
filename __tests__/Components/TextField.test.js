import { screen } from '@testing-library/react-native';
import TextField from '../../src/Components/TextField';
import { renderThemed } from '../support/renderThemed';
import { pressButton } from '../support/shellSteps';

test('the counter counts the code points of the trimmed text', () => {
  renderThemed(
    <TextField label="Resolution" value=" Done 👍 " maxCount={2000} />,
  );

  expect(screen.getByText('6 / 2,000')).toBeOnTheScreen();
});

test('a password is masked until the user shows it', async () => {
  renderThemed(<TextField label="Password" value="" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
