import { VISITORS_BY_PAGE_GROUP } from '../console/reviewPages';
import { captureConsolePage } from '../support/capture';
import { test } from '../support/fixtures';

for (const [groupName, visitPages] of Object.entries(VISITORS_BY_PAGE_GROUP)) {
  test(`console: ${groupName}`, async ({ page }) => {
    await visitPages(page, name => captureConsolePage(page, name));
  });
}
