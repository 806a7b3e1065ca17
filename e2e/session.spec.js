import { createTestSite } from '../dev/testing/testSite';
import { getButton, getTab, openTab, signIn } from './steps/shell';
import { createWorkOrder, openWorkOrderList } from './steps/workOrders';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/phone';

const TITLE = 'Loose handrail';

const openPhoneWithPendingWorkOrder = async (openPhone, site) => {
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));
  await goOffline(phone);
  await createWorkOrder(phone, { title: TITLE });
  await getButton(phone, 'Back').click();
  return phone;
};

test('a pending record uploads after the password is entered again', async ({
  openPhone,
}) => {
  const site = await createTestSite();
  const phone = await openPhoneWithPendingWorkOrder(openPhone, site);
  await site.revokeLogins();
  await goOnline(phone);

  await getButton(phone, 'Enter your password to keep syncing.').click();
  await phone
    .getByLabel('Password', { exact: true })
    .fill(site.getLogin().password);
  await getButton(phone, 'Continue sync').click();

  await expect(getTab(phone, 'Sync')).toHaveAccessibleName('Sync');
  expect((await site.getState()).workOrders).toMatchObject([{ title: TITLE }]);
});

test("the next user does not see the signed-out user's unsynced work", async ({
  openPhone,
}) => {
  const site = await createTestSite({
    workOrders: [{ title: 'Blocked drain' }],
  });
  const phone = await openPhoneWithPendingWorkOrder(openPhone, site);

  await openTab(phone, 'More');
  await getButton(phone, 'Sign out').click();
  await phone.getByLabel('Type DELETE').pressSequentially('DELETE');
  await getButton(phone, 'Sign out').click();
  await getButton(phone, 'Sign in').waitFor();
  await goOnline(phone);
  await signIn(phone, site.getLogin('inspector'));
  await openWorkOrderList(phone);

  await expect(phone.getByText('Blocked drain')).toBeVisible();
  await expect(phone.getByText(TITLE)).toHaveCount(0);
});
