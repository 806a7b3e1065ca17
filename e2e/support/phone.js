export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
};

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

const waitForApp = page => page.waitForFunction(() => window.previewPlatform);

/** `configurePlatform` is serialised, and runs in the page before the app's first render. */
export const launchApp = async (page, configurePlatform) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  // When Metro serves the preview, a saved file must not reload the app during a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  if (configurePlatform) {
    await page.addInitScript(
      `window.configurePreviewPlatform = ${configurePlatform};`,
    );
  }
  await page.goto(`${process.env.PREVIEW_URL}/?phone`);
  await waitForApp(page);
};

export const restartApp = async page => {
  await page.reload();
  await waitForApp(page);
};

/** `changes` holds any of the settings in dev/preview/deviceSettings.js. */
export const updateDeviceSettings = (page, changes) =>
  page.evaluate(values => window.updateDeviceSettings(values), changes);

const isSiteUrl = url => url.origin !== process.env.PREVIEW_URL;

/** Airplane mode: the phone reports no network, and requests to the site fail. */
export const goOffline = async page => {
  await page.route(isSiteUrl, route => route.abort('internetdisconnected'));
  await updateDeviceSettings(page, { connectionType: 'none' });
};

export const goOnline = async page => {
  await page.unroute(isSiteUrl);
  await updateDeviceSettings(page, { connectionType: 'wifi' });
};
