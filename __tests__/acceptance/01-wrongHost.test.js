import { screen } from '@testing-library/react-native';
import { createTestSite } from '../../dev/testing/testSite';
import { renderApp } from '../support/renderApp';
import { submitSignIn } from '../support/shellSteps';

test('Wrong host: Sign in stays open and says "Site not found"', async () => {
  const site = await createTestSite();
  renderApp();

  await submitSignIn({
    ...site.getLogin(),
    hostName: `unknown-${site.hostName}`,
  });

  expect(await screen.findByText(/^Site not found/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
