// Downloaded tables have no foreign keys between them, because their pages arrive in any order.
// `isStale` marks a row that a repeated full download has not returned yet.
const DOWNLOADED_TABLES = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    code TEXT NOT NULL,
    address TEXT,
    groupId TEXT,
    active INTEGER NOT NULL,
    searchName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX accountsByName ON accounts (searchName, id);

  CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    active INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE resources (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    groupId TEXT,
    isCurrentUser INTEGER NOT NULL,
    active INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    version INTEGER NOT NULL,
    active INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE templateVersions (
    templateId TEXT NOT NULL,
    version INTEGER NOT NULL,
    name TEXT NOT NULL,
    sectionCount INTEGER NOT NULL,
    questionCount INTEGER NOT NULL,
    sections TEXT NOT NULL,
    PRIMARY KEY (templateId, version)
  );

  CREATE TABLE occurrences (
    id TEXT PRIMARY KEY,
    scheduleId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    accountId TEXT NOT NULL,
    dueDate TEXT NOT NULL,
    assigneeResourceId TEXT,
    assigneeGroupId TEXT,
    completedAt TEXT,
    active INTEGER NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX occurrencesByDueDate ON occurrences (dueDate);

  CREATE TABLE previousInspections (
    templateId TEXT NOT NULL,
    accountId TEXT NOT NULL,
    inspectionId TEXT NOT NULL,
    scorePercent REAL,
    completedAt TEXT NOT NULL,
    inspectorName TEXT,
    failedAnswers TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (templateId, accountId)
  );
`;

const INSPECTION_TABLES = `
  CREATE TABLE inspections (
    id TEXT PRIMARY KEY,
    templateId TEXT NOT NULL,
    templateVersion INTEGER NOT NULL,
    accountId TEXT NOT NULL,
    inspectorId TEXT NOT NULL,
    occurrenceId TEXT,
    status TEXT NOT NULL CHECK (status IN ('draft', 'completed', 'synced')),
    startedAt TEXT NOT NULL,
    completedAt TEXT,
    scorePercent REAL,
    failedAnswers TEXT NOT NULL DEFAULT '[]', -- JSON, as in previousInspections
    previousScorePercent REAL,
    previousCompletedAt TEXT,
    serverId TEXT,
    updatedAt TEXT NOT NULL,
    syncedAt TEXT -- by the site's clock
  );
  CREATE INDEX inspectionsByStatus ON inspections (status);
  CREATE INDEX inspectionsByTemplate ON inspections (templateId, accountId);
  CREATE INDEX inspectionsByOccurrence ON inspections (occurrenceId);

  CREATE TABLE answers (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
    questionId TEXT NOT NULL,
    value TEXT, -- JSON
    inputText TEXT, -- a text, number or score as it was typed
    na INTEGER NOT NULL DEFAULT 0,
    note TEXT,
    updatedAt TEXT,
    UNIQUE (inspectionId, questionId)
  );

  -- With this trigger, an autosave is one statement and needs no explicit transaction.
  CREATE TRIGGER updateInspectionTime AFTER UPDATE OF updatedAt ON answers BEGIN
    UPDATE inspections SET updatedAt = NEW.updatedAt WHERE id = NEW.inspectionId;
  END;
`;

// A `workOrders` row holds what the user sees: the site's values with the unsent edits applied.
// Downloads replace these rows, so their children do not cascade on delete.
const WORK_ORDER_TABLES = `
  CREATE TABLE workOrders (
    id TEXT PRIMARY KEY,
    number TEXT,
    version INTEGER, -- null until the site holds the order
    title TEXT NOT NULL,
    accountId TEXT NOT NULL,
    priority TEXT NOT NULL,
    dueDate TEXT,
    assigneeResourceId TEXT,
    assigneeGroupId TEXT,
    status TEXT NOT NULL,
    completedAt TEXT,
    completedByName TEXT,
    sourceInspectionId TEXT,
    sourceQuestionId TEXT,
    sourceTemplateId TEXT,
    sourceTemplateName TEXT,
    createdBy TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0,
    isAwaitingDownload INTEGER NOT NULL DEFAULT 0, -- after a comment or photo was uploaded
    description TEXT NOT NULL,
    resolution TEXT,
    siteComments TEXT NOT NULL -- JSON
  );
  -- createListIndex adds the index of the list after the first download.
  CREATE INDEX workOrdersBySourceInspection ON workOrders (sourceInspectionId)
    WHERE sourceInspectionId IS NOT NULL;
  CREATE INDEX workOrdersBySourceTemplate ON workOrders (sourceTemplateId, accountId)
    WHERE sourceTemplateId IS NOT NULL;

  CREATE TABLE workOrderOutbox (
    workOrderId TEXT PRIMARY KEY,
    baseVersion INTEGER, -- null when the order is to be sent in full
    siteCopy TEXT, -- JSON: the order without the unsent edits
    mutation TEXT, -- JSON: the request that is resent until the site answers
    pendingChanges TEXT -- JSON: edits that are not part of the mutation
  );

  CREATE TABLE comments (
    id TEXT PRIMARY KEY,
    workOrderId TEXT NOT NULL,
    authorId TEXT NOT NULL,
    authorName TEXT NOT NULL,
    body TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    dirty INTEGER NOT NULL DEFAULT 1
  );
  CREATE INDEX commentsByWorkOrder ON comments (workOrderId);
  CREATE INDEX unsentComments ON comments (dirty) WHERE dirty = 1;

  CREATE TABLE conflictNotices (
    id TEXT PRIMARY KEY,
    workOrderId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    replacedChanges TEXT NOT NULL, -- JSON: the fields to apply again
    replacedValues TEXT NOT NULL -- JSON: the site's and the user's values, as text
  );
  CREATE INDEX conflictNoticesByWorkOrder ON conflictNotices (workOrderId);
`;

const PHOTO_TABLES = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('answer', 'workOrder')),
    ownerId TEXT NOT NULL,
    fileName TEXT, -- relative to the documents directory; null until downloaded
    remoteUrl TEXT, -- null until uploaded
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL
  );
  CREATE INDEX photosByOwner ON photos (ownerId);
  CREATE INDEX unsentPhotos ON photos (ownerType) WHERE remoteUrl IS NULL;

  CREATE TRIGGER deleteAnswerPhotos AFTER DELETE ON answers BEGIN
    DELETE FROM photos WHERE ownerType = 'answer' AND ownerId = OLD.id;
  END;
`;

const SYNC_TABLES = `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL -- JSON
  );

  CREATE TABLE syncCursors (
    entity TEXT PRIMARY KEY,
    cursor TEXT,
    hasStaleRows INTEGER NOT NULL
  );

  CREATE TABLE syncLogs (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    finishedAt TEXT NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('ok', 'partial', 'failed')),
    errorCode TEXT,
    uploadedCount INTEGER NOT NULL,
    failedCount INTEGER NOT NULL,
    downloadedCount INTEGER NOT NULL
  );

  CREATE TABLE uploadErrors (
    uploadId TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    message TEXT,
    isRejected INTEGER NOT NULL -- automatic syncs skip a rejected upload
  );

  CREATE VIEW pendingUploads (uploadType, uploadId, recordType, recordId, position) AS
    SELECT 'photo', id, 'workOrder', ownerId, rowid
    FROM photos WHERE remoteUrl IS NULL AND ownerType = 'workOrder'
    UNION ALL
    SELECT 'photo', photos.id, 'inspection', inspections.id, photos.rowid
    FROM photos
    JOIN answers ON answers.id = photos.ownerId
    JOIN inspections ON inspections.id = answers.inspectionId
    WHERE remoteUrl IS NULL AND ownerType = 'answer' AND inspections.status != 'draft'
    UNION ALL
    SELECT 'comment', id, 'workOrder', workOrderId, rowid FROM comments WHERE dirty = 1
    UNION ALL
    SELECT 'workOrder', workOrderId, 'workOrder', workOrderId, rowid FROM workOrderOutbox
    UNION ALL
    SELECT 'inspection', id, 'inspection', id, rowid FROM inspections WHERE status = 'completed';

  CREATE VIEW pendingRecords AS
    SELECT
      recordType,
      recordId,
      sum(uploadType = 'photo') AS photoCount,
      sum(uploadType = 'comment') AS commentCount,
      -- SQLite takes code and message from the row that max() selects, so a rejection comes first.
      max(isRejected) AS isRejected,
      code AS syncError,
      message AS syncErrorMessage
    FROM pendingUploads LEFT JOIN uploadErrors USING (uploadId)
    GROUP BY recordId;
`;

export const initialSchema = [
  DOWNLOADED_TABLES,
  INSPECTION_TABLES,
  WORK_ORDER_TABLES,
  PHOTO_TABLES,
  SYNC_TABLES,
].join('');
