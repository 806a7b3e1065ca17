import { expect, test } from '../support/fixtures';
import { expectAccessible } from './consolePage';
import { VISITORS_BY_PAGE_GROUP } from './reviewPages';

const TABLET_VIEWPORT = { width: 768, height: 1024 };
const visitLongestTextPages =
  VISITORS_BY_PAGE_GROUP['pages with the longest text'];

for (const [groupName, visitPages] of Object.entries(VISITORS_BY_PAGE_GROUP)) {
  test(`${groupName} have no serious accessibility violation`, async ({
    page,
  }) => {
    await visitPages(page, () => expectAccessible(page));
  });
}

test('the longest text fits the width of a tablet', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);

  await visitLongestTextPages(page, name =>
    expect(page.locator('html'), name).toHaveJSProperty(
      'scrollWidth',
      TABLET_VIEWPORT.width,
    ),
  );
});

test('pages load without a script error or a content security policy violation', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );

  await visitLongestTextPages(page, name => expect(errors, name).toEqual([]));
});
