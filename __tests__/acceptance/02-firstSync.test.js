import { screen } from '@testing-library/react-native';
import { createTestSite } from '../../dev/testing/testSite';
import {
  buildTemplateContent,
  EXIT_QUESTION,
} from '../support/inspectionSteps';
import { renderApp } from '../support/renderApp';
import { pressButton, signIn } from '../support/shellSteps';

test("First sync: the template picker lists the site's templates", async () => {
  const content = buildTemplateContent([EXIT_QUESTION]);
  const site = await createTestSite({
    templates: [
      { ...content, name: 'Boiler room log' },
      { ...content, name: 'Restroom check' },
    ],
  });
  renderApp();

  await signIn(site.getLogin());
  await pressButton('New inspection');

  expect(await screen.findByText('Boiler room log')).toBeOnTheScreen();
  expect(screen.getByText('Restroom check')).toBeOnTheScreen();
});
