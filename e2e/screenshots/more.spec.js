import { createTestSite } from '../../dev/testing/testSite';
import { leaveForm, startInspection } from '../steps/inspections';
import { getButton, openTab, signIn } from '../steps/shell';
import { failRequests, SERVER_ERROR } from '../steps/siteFaults';
import { createWorkOrder } from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline } from '../support/phone';

test('more', async ({ openPhone }) => {
  const site = await createTestSite({ settings: { supportEmail: null } });
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));

  await openTab(phone, 'More');
  await captureScreen(phone, 'more');
  await getButton(phone, /^Appearance/).click();
  await captureScreen(phone, 'more-appearance');
  await phone.getByRole('radio', { name: 'System' }).click();
  await getButton(phone, 'Sign out').click();
  await captureScreen(phone, 'sign-out');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Contact us').click();
  await captureScreen(phone, 'more-no-support-address');
});

test('more, longest text', async ({ openPhone }) => {
  const username = 'maria.fernandez-oyelaran@lakeview.example';
  const site = await createTestSite({
    name: 'Lakeview and Northern Counties Unified School District Facilities',
    users: [
      {
        username,
        name: 'María de los Ángeles Fernández-Oyelaran',
        role: 'fieldWorker',
        groupName: 'Electrical',
      },
    ],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin(username));

  await openTab(phone, 'More');

  await captureScreen(phone, 'more-longest-text');
});

test('sign-out guard', async ({ openPhone }) => {
  const questions = [{ text: 'Is the floor dry?', type: 'yesNo' }];
  const site = await createTestSite({
    templates: [
      { name: 'Restroom check', sections: [{ title: 'General', questions }] },
    ],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));
  await failRequests(phone, `${site.url}/workorders`, SERVER_ERROR);
  await startInspection(phone, {
    templateName: 'Restroom check',
    accountName: 'Lakeview High School',
  });
  await leaveForm(phone);
  await openTab(phone, 'More');
  await getButton(phone, 'Sign out').click();
  await captureScreen(phone, 'sign-out-guard-draft');
  await getButton(phone, 'Cancel').click();

  for (const title of ['Loose handrail', 'Blocked drain']) {
    await createWorkOrder(phone, { title });
    await getButton(phone, 'Back').click();
  }

  await openTab(phone, 'More');
  await getButton(phone, 'Sign out').click();
  await captureScreen(phone, 'sign-out-guard');
  await goOffline(phone);
  await phone.getByLabel('Type DELETE').fill('DELETE');
  await captureScreen(phone, 'sign-out-guard-offline');
});
