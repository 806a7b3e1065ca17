import { screen, waitFor } from '@testing-library/react-native';
import { darkPalette } from '../../../src/Theme/palettes';
import { restartApp } from '../../support/renderApp';
import { openTab, pressButton, showHome } from '../../support/shellSteps';
import { chooseOption } from '../../support/workOrderSteps';

const showMore = async settings => {
  const context = await showHome({ settings }, 'technician');
  await openTab('More');
  return context;
};

const chooseDarkAppearance = async () => {
  await pressButton('Appearance');
  await chooseOption('Dark');
};

const waitForDarkText = () =>
  waitFor(() =>
    expect(screen.getByText('Contact us')).toHaveStyle({
      color: darkPalette.text,
    }),
  );

test('shows the user, their group, the organisation and the host name', async () => {
  const { site } = await showMore();

  expect(await screen.findByText('technician · Plumbing')).toBeOnTheScreen();
  expect(screen.getByText('Field Technician')).toBeOnTheScreen();
  expect(screen.getByText('Lakeview Schools')).toBeOnTheScreen();
  expect(screen.getByText(site.hostName)).toBeOnTheScreen();
});

test('the dark appearance applies at once', async () => {
  await showMore();

  await chooseDarkAppearance();

  await waitForDarkText();
});

test('the appearance survives a restart', async () => {
  const { platform } = await showMore();
  await chooseDarkAppearance();

  await restartApp(platform);
  await openTab('More');

  await waitForDarkText();
});

test('Contact us opens a mail to the support address with the version and host name', async () => {
  const { site, platform } = await showMore({
    supportEmail: 'help@lakeview.example',
  });

  await pressButton('Contact us');

  const mailUrl = new URL(platform.linking.getOpenedUrls()[0]);
  expect(mailUrl.href).toMatch(/^mailto:help@lakeview\.example\?/);
  expect(mailUrl.searchParams.get('body')).toContain(
    platform.deviceInfo.getAppVersion(),
  );
  expect(mailUrl.searchParams.get('body')).toContain(site.hostName);
});

test("User survey opens the site's survey URL", async () => {
  const { platform } = await showMore({
    surveyUrl: 'https://lakeview.example/survey',
  });

  await pressButton('User survey');

  expect(platform.linking.getOpenedUrls()).toEqual([
    'https://lakeview.example/survey',
  ]);
});

test('Rate us requests the store review prompt', async () => {
  const { platform } = await showMore();

  await pressButton('Rate us');

  expect(platform.storeReview.getRequestCount()).toBe(1);
});

test.each([
  ['Contact us', /hasn't set a support address/],
  ['User survey', /hasn't set up a survey/],
])(
  '%s says when the site has no setting for it',
  async (buttonName, expectedMessage) => {
    await showMore({ supportEmail: null, surveyUrl: null });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test.each([
  ['Contact us', /no mail app\. Write to help@lakeview\.example/],
  ['User survey', /no browser/],
  ['Rate us', /no app store/],
])(
  '%s says when the phone has no app for it',
  async (buttonName, expectedMessage) => {
    const { platform } = await showMore({
      supportEmail: 'help@lakeview.example',
    });
    platform.linking.setHasHandler(false);
    platform.storeReview.setHasStore(false);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
