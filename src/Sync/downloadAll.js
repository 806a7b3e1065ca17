import { fetchPage } from '../API/downloadApi';
import { storeAccounts } from '../Repositories/accountRepository';
import {
  storeGroups,
  storeResources,
} from '../Repositories/assigneeRepository';
import { storeOccurrences } from '../Repositories/occurrenceRepository';
import { storePreviousInspections } from '../Repositories/previousInspectionRepository';
import {
  deactivateStaleRows,
  deleteStaleRows,
  getCursorState,
  resetCursor,
  saveCursorState,
} from '../Repositories/syncCursorRepository';
import { storeTemplates } from '../Repositories/templateRepository';
import {
  removeStaleWorkOrders,
  storeWorkOrders,
} from '../Repositories/workOrderDownloadRepository';
import { createListIndex } from '../Repositories/workOrderListRepository';
import { settleAll } from './settleAll';

const defineEntity = (name, storeItems, removeStaleRows) => ({
  name,
  path: `/sync/${name.toLowerCase()}`,
  storeItems,
  removeStaleRows,
});

const ENTITIES = [
  {
    ...defineEntity('workOrders', storeWorkOrders, removeStaleWorkOrders),
    createIndex: createListIndex,
  },
  defineEntity('templates', storeTemplates, deactivateStaleRows),
  defineEntity('groups', storeGroups, deactivateStaleRows),
  defineEntity('resources', storeResources, deactivateStaleRows),
  defineEntity('accounts', storeAccounts, deactivateStaleRows),
  defineEntity('occurrences', storeOccurrences, deleteStaleRows),
  defineEntity(
    'previousInspections',
    storePreviousInspections,
    deleteStaleRows,
  ),
];

/** Stores a page together with its cursor. Returns whether any row may have changed. */
const storePage = (database, entity, page) =>
  database.runTransaction(async transaction => {
    const { cursor, hasStaleRows } = await getCursorState(
      transaction,
      entity.name,
    );
    const hasItems = page.items.length > 0;
    const shouldRemoveStaleRows = Boolean(hasStaleRows) && !page.hasMore;
    if (hasItems) {
      await entity.storeItems(transaction, page.items);
    }
    if (shouldRemoveStaleRows) {
      await entity.removeStaleRows(transaction, entity.name);
    }
    if (!page.hasMore) {
      await entity.createIndex?.(transaction);
    }
    if (page.nextCursor !== cursor || shouldRemoveStaleRows) {
      await saveCursorState(transaction, entity.name, {
        cursor: page.nextCursor,
        hasStaleRows: hasStaleRows && page.hasMore,
      });
    }
    return hasItems || shouldRemoveStaleRows;
  });

const downloadPages = async (context, entity) => {
  const { database, client } = context;
  let receivedCount = 0;
  let totalCount = null;

  const storeAndReportPage = async page => {
    if (await storePage(database, entity, page)) {
      context.onDataChange([entity.name]);
    }
    receivedCount += page.items.length;
    context.counts.downloadedCount += page.items.length;
    totalCount = page.totalCount ?? totalCount;
    context.onDownloadProgress(entity.name, {
      receivedCount,
      totalCount,
      isDone: !page.hasMore,
    });
  };

  const { cursor } = await getCursorState(database, entity.name);
  let page = await fetchPage(client, entity.path, cursor);
  while (page.hasMore) {
    // The site prepares the next page while this one is being stored.
    [page] = await settleAll([
      fetchPage(client, entity.path, page.nextCursor),
      storeAndReportPage(page),
    ]);
  }
  await storeAndReportPage(page);
  return page.serverTime;
};

const downloadEntity = async (context, entity) => {
  try {
    return await downloadPages(context, entity);
  } catch (error) {
    if (error.code !== 'cursor_expired') {
      throw error;
    }
    await resetCursor(context.database, entity.name);
    return downloadPages(context, entity);
  }
};

/** Downloads the changes of all entities concurrently. Returns the site's time. */
export const downloadAll = async context => {
  context.onProgress({ step: 'download' });
  const [serverTime] = await settleAll(
    ENTITIES.map(entity => downloadEntity(context, entity)),
  );
  return serverTime;
};
