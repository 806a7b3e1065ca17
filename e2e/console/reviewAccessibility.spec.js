import { expect, test } from '../support/fixtures';
import { expectAccessible } from './consolePage';
import { VISITORS_BY_PAGE_GROUP } from './reviewPages';

const VIEWPORTS_BY_DEVICE = {
  tablet: { width: 768, height: 1024 },
  phone: { width: 390, height: 844 },
};
const visitLongestTextPages =
  VISITORS_BY_PAGE_GROUP['pages with the longest text'];

for (const [groupName, visitPages] of Object.entries(VISITORS_BY_PAGE_GROUP)) {
  test(`${groupName} have no serious accessibility violation`, async ({
    page,
  }) => {
    await visitPages(page, () => expectAccessible(page));
  });
}

test('the longest text fits the width of a tablet and of a phone', async ({
  page,
}) => {
  await visitLongestTextPages(page, async name => {
    for (const [device, viewport] of Object.entries(VIEWPORTS_BY_DEVICE)) {
      await page.setViewportSize(viewport);
      await expect(
        page.locator('html'),
        `${name} on a ${device}`,
      ).toHaveJSProperty('scrollWidth', viewport.width);
    }
  });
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
