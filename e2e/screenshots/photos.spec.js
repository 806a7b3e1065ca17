import { addPhoto, getThumbnails, takePhoto } from '../steps/photos';
import { getButton, signIn } from '../steps/shell';
import { createWorkOrder, openWorkOrder } from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline, updateDeviceSettings } from '../support/phone';
import { LEAK_TITLE, openTechnicianPhone } from './workOrderSite';

const EMPTY_FILE = {
  name: 'empty.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.alloc(0),
};

test('photo source sheet', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  const reopenSheet = async deviceSettings => {
    await getButton(phone, 'Cancel').click();
    await updateDeviceSettings(phone, deviceSettings);
    await getButton(phone, 'Add photo').click();
    await getButton(phone, 'Choose from gallery').click({ trial: true });
  };
  await openWorkOrder(phone, LEAK_TITLE);
  await getButton(phone, 'Add photo').click();
  await captureScreen(phone, 'photo-sheet');

  await takePhoto(phone, EMPTY_FILE);
  await captureScreen(phone, 'photo-sheet-damaged-file');

  await reopenSheet({ cameraStatus: 'blocked' });
  await captureScreen(phone, 'photo-sheet-camera-denied');

  await reopenSheet({ cameraStatus: 'granted', storageLevel: 'low' });
  await captureScreen(phone, 'photo-sheet-low-storage');
});

test('photo viewer', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await goOffline(phone);
  await openWorkOrder(phone, LEAK_TITLE);
  await addPhoto(phone);
  await addPhoto(phone);
  await getThumbnails(phone).last().click();
  await captureScreen(phone, 'photo-viewer');

  await getButton(phone, 'Remove photo').click();
  await captureScreen(phone, 'photo-viewer-remove');
});

test("another person's photo that is not on the phone", async ({
  openPhone,
}) => {
  const title = 'Replace exit sign at gym east door';
  const { site, phone: firstPhone } = await openTechnicianPhone(openPhone, {});
  await createWorkOrder(firstPhone, { title });
  await addPhoto(firstPhone);
  await getButton(firstPhone, 'Photo 1 of 1').waitFor();
  const phone = await openPhone();
  await signIn(phone, site.getLogin('inspector'));
  await goOffline(phone);
  await openWorkOrder(phone, title);
  await captureScreen(phone, 'photo-thumbnail-offline');

  await getThumbnails(phone).click();
  await captureScreen(phone, 'photo-viewer-offline');

  // The phone reports a network, but its requests still fail.
  await updateDeviceSettings(phone, { connectionType: 'wifi' });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'photo-viewer-error');
});
