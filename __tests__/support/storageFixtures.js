import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { openDatabase } from '../../src/Database/openDatabase';
import { setProfile } from '../../src/Repositories/settingsRepository';
import { storeWorkOrders } from '../../src/Repositories/workOrderDownloadRepository';
import { createId } from '../../src/Utils/createId';
import { closeAfterTest } from './closeAfterTest';
import { buildSiteWorkOrder } from './factories';

export const TEST_PROFILE = {
  hostName: 'ops.lakeview.example',
  userId: createId(),
  username: 'technician',
  displayName: 'Field Technician',
  tenantId: createId(),
  tenant: { name: 'Lakeview Schools', supportEmail: null, surveyUrl: null },
};

/** An empty database that belongs to `TEST_PROFILE`, with file storage. It closes after the test. */
export const openTestStorage = async () => {
  const platform = createFakePlatform();
  const database = closeAfterTest(await openDatabase(platform.database));
  await setProfile(database, TEST_PROFILE);
  return { database, fileStorage: platform.fileStorage, platform };
};

export const storeSiteWorkOrder = async (database, overrides) => {
  const siteOrder = buildSiteWorkOrder(overrides);
  await storeWorkOrders(database, [siteOrder]);
  return siteOrder;
};
