import {
  addPhoto,
  choosePhotos,
  getThumbnails,
  takePhoto,
} from '../steps/photos';
import { setQueryFault } from '../steps/queryFaults';
import { getButton, signIn } from '../steps/shell';
import { failRequests, holdRequests, SERVER_ERROR } from '../steps/siteFaults';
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

  await reopenSheet({ cameraStatus: 'unavailable', storageLevel: 'ample' });
  await captureScreen(phone, 'photo-sheet-no-camera');
});

test('photos that are saving, and fail to upload', async ({ openPhone }) => {
  const { site, phone } = await openTechnicianPhone(openPhone);
  await failRequests(phone, `${site.url}/photos`, SERVER_ERROR);
  await openWorkOrder(phone, LEAK_TITLE);
  await setQueryFault(phone, { effect: 'delay', sqlText: 'INTO photos' });

  await getButton(phone, 'Add photo').click();
  await choosePhotos(phone, 10);
  await phone.getByText('Saving photo 1 of 10').waitFor();
  await captureScreen(phone, 'photo-sheet-saving');

  await setQueryFault(phone, {});
  await getButton(
    phone,
    'Photo 10 of 10, Upload failed',
  ).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'photo-thumbnails-full-upload-failed');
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

  await holdRequests(phone, `${site.url}/photos/*`);
  await getButton(phone, 'Try again').click();
  await captureScreen(phone, 'photo-viewer-loading');
});

test('photo whose file is damaged', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await goOffline(phone);
  await openWorkOrder(phone, LEAK_TITLE);
  await phone.evaluate(() => {
    window.previewPlatform.fileStorage.getFileUri = () => 'data:image/jpeg,';
  });

  await addPhoto(phone);
  await phone.getByText('Damaged').waitFor();
  await captureScreen(phone, 'photo-thumbnail-damaged');

  await getThumbnails(phone).click();
  await captureScreen(phone, 'photo-viewer-damaged');
});
