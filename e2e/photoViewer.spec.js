import { createTestSite } from '../dev/testing/testSite';
import { addPhoto, getThumbnails } from './steps/photos';
import { signIn } from './steps/shell';
import { openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/fixtures';

const openViewer = async (openPhone, photoCount) => {
  const site = await createTestSite({ workOrders: [{}] });
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await openWorkOrder(phone, site.workOrders[0].title);
  for (let index = 0; index < photoCount; index += 1) {
    await addPhoto(phone);
  }
  await getThumbnails(phone).first().click();
  const image = phone.getByLabel('Full-size photo').first();
  await image.waitFor();
  return { phone, image };
};

test('a pinch zooms the photo', async ({ openPhone }) => {
  const { phone, image } = await openViewer(openPhone, 1);
  const devTools = await phone.context().newCDPSession(phone);

  await devTools.send('Input.synthesizePinchGesture', {
    gestureSourceType: 'touch',
    x: 195,
    y: 420,
    scaleFactor: 3,
  });

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(phone.viewportSize().width * 1.5);
});

test('a swipe shows the next photo', async ({ openPhone }) => {
  const { phone } = await openViewer(openPhone, 2);

  await phone.mouse.move(330, 420);
  await phone.mouse.down();
  await phone.mouse.move(60, 420, { steps: 10 });
  await phone.mouse.up();

  await expect(
    phone.getByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeVisible();
  await expect(phone.getByLabel('Full-size photo').last()).toBeInViewport();
});
