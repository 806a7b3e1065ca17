import {
  createRequestHold,
  dropRequest,
  respondWithHtml,
  respondWithJson,
} from '../../dev/testing/faultProxy';
import { saveAnswer } from '../../src/Repositories/answerRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { createDraft } from '../../src/Repositories/inspectionRepository';
import { storeTemplates } from '../../src/Repositories/templateRepository';
import { countWorkOrdersByFilter } from '../../src/Repositories/workOrderListRepository';
import {
  buildQuestion,
  buildSiteWorkOrder,
  buildTemplate,
} from '../support/factories';
import { createSyncSite, openPhone } from '../support/phoneFixtures';
import { installFakeTimers } from '../support/timers';

const WORK_ORDERS_PATH = '/sync/workorders';

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
});

const countOrders = async () =>
  (await countWorkOrdersByFilter(phone.database)).all;

const serveGeneratedPages = ({ pageCount, pageSize }) => {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const fault = respondWithJson(200, {
      items: Array.from({ length: pageSize }, () => buildSiteWorkOrder()),
      totalCount: pageNumber === 1 ? pageCount * pageSize : undefined,
      nextCursor: `page${pageNumber}`,
      hasMore: pageNumber < pageCount,
      serverTime: new Date().toISOString(),
    });
    phone.proxy.addRule({ path: WORK_ORDERS_PATH, count: 1, fault });
  }
};

test('the first download creates the index of the work order list', async () => {
  const indexes = await phone.database.getAll('PRAGMA index_list(workOrders)');

  expect(indexes.map(index => index.name)).toContain('workOrdersForList');
});

test('a later download returns only the changed rows', async () => {
  await site.createWorkOrder({});

  expect(await phone.sync.syncNow()).toMatchObject({ downloadedCount: 1 });
});

test('a download announces the entities that changed', async () => {
  const changedEntities = [];
  phone.sync.subscribeToDataChanges(names => changedEntities.push(...names));
  await site.deactivateAccount(site.accounts[1].id);

  await phone.sync.syncNow();

  expect(changedEntities).toEqual(['accounts', 'syncLog']);
});

test('progress counts the items of all pages', async () => {
  serveGeneratedPages({ pageCount: 3, pageSize: 2 });

  await phone.sync.syncNow();

  expect(phone.sync.getStatus().downloads.workOrders).toEqual({
    receivedCount: 6,
    totalCount: 6,
    isDone: true,
  });
});

test('an interrupted download continues after its last stored page', async () => {
  phone.proxy.addRule({
    path: `${WORK_ORDERS_PATH}?since=page1`,
    count: 1,
    fault: dropRequest,
  });
  serveGeneratedPages({ pageCount: 2, pageSize: 2 });
  await phone.sync.syncNow();
  phone.proxy.clearRequests();

  await phone.restart();

  expect(phone.proxy.listRequests({ path: WORK_ORDERS_PATH })).toMatchObject([
    { path: `${WORK_ORDERS_PATH}?since=page1` },
  ]);
});

test('a first sync that the app did not finish is still due at the next launch', async () => {
  await phone.session.signOut();
  const hold = createRequestHold();
  phone.proxy.addRule({ path: WORK_ORDERS_PATH, fault: hold.fault });
  await phone.session.signIn(phone.login);
  await phone.sync.start();
  await hold.arrival;
  phone.platform.network.setConnected(false);

  await phone.restart();

  expect(phone.sync.getStatus().isFirstSyncDone).toBe(false);
});

test("a captive portal's page moves no cursor", async () => {
  await site.createWorkOrder({});
  phone.proxy.addRule({ fault: respondWithHtml(200) });
  await phone.sync.syncNow();
  phone.proxy.clearRules();

  expect(await phone.sync.syncNow()).toMatchObject({ downloadedCount: 1 });
});

test.each([
  ['1970', 0],
  ['next year', Date.now() + 365 * 24 * 60 * 60 * 1000],
])(
  'a phone whose clock says %s signs in and misses no change',
  async (_year, now) => {
    installFakeTimers({ now });
    phone = await openPhone(site);
    await site.createWorkOrder({});

    await phone.sync.syncNow();

    expect(await countOrders()).toBe(2);
  },
);

test('200 autosaves during a download of 5,000 rows all persist', async () => {
  const { database } = phone;
  const questions = Array.from({ length: 200 }, () => buildQuestion());
  const template = buildTemplate({ questions });
  await storeTemplates(database, [template]);
  const inspectionId = await createDraft(database, {
    templateId: template.id,
    accountId: site.accounts[0].id,
    inspectorId: site.users[0].id,
  });
  serveGeneratedPages({ pageCount: 5, pageSize: 1000 });
  const unansweredQuestions = [...questions];
  phone.sync.subscribeToDataChanges(([entity]) => {
    const batch =
      entity === 'workOrders' ? unansweredQuestions.splice(0, 50) : [];
    batch.forEach(({ id }) =>
      saveAnswer(database, { inspectionId, questionId: id, value: true }),
    );
  });

  await phone.sync.syncNow();

  const { answersByQuestionId } = await getInspection(database, inspectionId);
  expect(Object.values(answersByQuestionId)).toMatchObject(
    Array(200).fill({ value: true }),
  );
  expect(await countOrders()).toBe(5001);
});
