import { SAMPLE_PHOTO_SIZE } from '../dev/fakes/fakePhotoPicker';
import { createTestSite } from '../dev/testing/testSite';
import { addPhoto, getThumbnails } from './steps/photos';
import { signIn } from './steps/shell';
import {
  createWorkOrder,
  getWorkOrderCard,
  openWorkOrderList,
} from './steps/workOrders';
import { expect, test } from './support/fixtures';

const TITLE = 'Replace the exit sign';

test('a work order and its photo appear on a second phone with no sync tap', async ({
  openPhone,
}) => {
  const site = await createTestSite();
  const firstPhone = await openPhone();
  const secondPhone = await openPhone();
  await signIn(firstPhone, site.getLogin('inspector'));
  await signIn(secondPhone, site.getLogin('technician'));
  await openWorkOrderList(secondPhone);

  await createWorkOrder(firstPhone, { title: TITLE });
  await expect(getWorkOrderCard(secondPhone, TITLE)).toBeVisible();

  await getWorkOrderCard(secondPhone, TITLE).click();
  await addPhoto(firstPhone);
  await expect(getThumbnails(secondPhone).locator('img')).toHaveJSProperty(
    'naturalWidth',
    SAMPLE_PHOTO_SIZE.width,
  );
});

test('scrolling the list loads the orders after its first page', async ({
  openPhone,
}) => {
  const site = await createTestSite({
    workOrders: [...Array(110).fill({}), { title: TITLE, priority: 'low' }],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));
  await openWorkOrderList(phone);
  await phone.mouse.move(100, 400);

  await expect(async () => {
    await phone.mouse.wheel(0, 5000);
    await expect(getWorkOrderCard(phone, TITLE)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
