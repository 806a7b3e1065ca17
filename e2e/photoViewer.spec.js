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

/** Moves one finger for each `[startX, endX]` in `paths`, across the middle of the screen. */
const dragFingers = async (page, paths) => {
  const stepCount = 10;
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 420,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

test('a pinch zooms the photo', async ({ openPhone }) => {
  const { phone, image } = await openViewer(openPhone, 1);

  await dragFingers(phone, [
    [170, 60],
    [220, 330],
  ]);

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(phone.viewportSize().width * 1.5);
});

test('a swipe shows the next photo', async ({ openPhone }) => {
  const { phone } = await openViewer(openPhone, 2);

  await dragFingers(phone, [[330, 60]]);

  await expect(
    phone.getByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeVisible();
  await expect(phone.getByLabel('Full-size photo').last()).toBeInViewport();
});
