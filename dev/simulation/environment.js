import { createFakePlatform } from '../fakes/createFakePlatform';
import { startFaultProxy } from '../testing/faultProxy';
import { openHeadlessPhone } from '../testing/headlessPhone';
import { createTestSite } from '../testing/testSite';
import { installTermination } from './installTermination';
import { createSaveLog } from './saveLog';

export const USERNAMES = ['ana', 'ben', 'cho'];
export const SITE_USERNAME = 'supervisor';

export const TEMPLATE_CONTENT = {
  name: 'Fire safety',
  sections: [
    {
      title: 'Escape routes',
      questions: [
        { text: 'Are the exits clear?', type: 'yesNo', required: false },
        { text: 'Are the signs lit?', type: 'yesNo', required: false },
      ],
    },
  ],
};

const createSite = () =>
  createTestSite({
    groups: [{ name: 'Plumbing' }],
    users: [SITE_USERNAME, ...USERNAMES].map(username => ({
      username,
      name: username,
      role: 'supervisor',
    })),
    templates: [TEMPLATE_CONTENT],
    workOrders: [{ title: 'Leaking tap' }],
  });

/** A phone is offline except during its sync steps. */
const openPhone = async (site, saveLog, username) => {
  const proxy = await startFaultProxy(site);
  const platform = createFakePlatform();
  const termination = installTermination(platform.database);
  const phone = await openHeadlessPhone({
    login: proxy.getLogin(username),
    platform,
  });
  platform.network.setConnected(false);
  return Object.assign(phone, {
    username,
    proxy,
    termination,
    recordSave: entry => saveLog.add({ ...entry, username }),
    draft: null,
    openForm: null,
    seenDescriptions: new Set(),
    seenConflictNotices: [],
  });
};

/** A new site with three signed-in phones. */
export const createEnvironment = async () => {
  const site = await createSite();
  const saveLog = createSaveLog();
  const [{ id }] = site.workOrders;
  saveLog.add({ kind: 'workOrder', username: SITE_USERNAME, recordId: id, id });
  const phones = await Promise.all(
    USERNAMES.map(username => openPhone(site, saveLog, username)),
  );
  let valueCount = 0;

  return {
    site,
    saveLog,
    phones,
    delayedRequests: [],
    counts: {
      syncs: 0,
      networkFaults: 0,
      actionsDuringRequests: 0,
      terminations: 0,
    },
    getNextNumber: () => (valueCount += 1),
    close: async () => {
      for (const phone of phones) {
        await phone.terminate();
        await phone.proxy.close();
        phone.platform.deleteDirectory();
      }
    },
  };
};
