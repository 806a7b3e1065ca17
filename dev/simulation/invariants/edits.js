import assert from 'node:assert/strict';
import { readField, UNIQUE_FIELDS } from '../workOrderValues';

const convertToCamelCase = name =>
  name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());

const listRevisionsBy = (site, revisions, username) => {
  const user = site.users.find(item => item.username === username);
  return revisions.filter(revision => revision.authorId === user.id);
};

/** Rebuilds a work order's values as they were just after `revision`. */
const replayRevisions = (revisions, { workOrderId, version }) =>
  Object.fromEntries(
    revisions
      .filter(
        item => item.workOrderId === workOrderId && item.version <= version,
      )
      .sort((first, second) => first.version - second.version)
      .flatMap(item => Object.entries(item.changes))
      .map(([column, change]) => [convertToCamelCase(column), change.new]),
  );

const isApplied = (site, revisions, edit) =>
  listRevisionsBy(site, revisions, edit.username)
    .filter(revision => revision.workOrderId === edit.recordId)
    .map(revision =>
      readField(site, replayRevisions(revisions, revision), edit.field),
    )
    .some(
      value =>
        value === edit.value ||
        (edit.field === 'status' && value === 'completed'),
    );

const isSuperseded = (edit, laterEdits) =>
  laterEdits.some(
    ({ username, recordId, field }) =>
      username === edit.username &&
      recordId === edit.recordId &&
      field === edit.field,
  );

// A notice lists replaced text and assignees. For a status, the notice itself tells the user.
const isShownInNotice = (phone, { recordId, field, value }) =>
  phone.seenConflictNotices
    .filter(notice => notice.workOrderId === recordId)
    .some(
      ({ replacedValues }) =>
        field === 'status' ||
        replacedValues.some(
          item => item.field === field && item.userValue === value,
        ),
    );

export const checkEditsAreAccountedFor = (
  { site, saveLog, phones },
  { revisions },
) => {
  const edits = saveLog.list('edit');
  edits.forEach((edit, index) => {
    const phone = phones.find(({ username }) => username === edit.username);
    assert(
      edit.isWithdrawn ||
        isApplied(site, revisions, edit) ||
        isSuperseded(edit, edits.slice(index + 1)) ||
        isShownInNotice(phone, edit),
      `The ${edit.field} "${edit.value}" that ${edit.username} saved was lost`,
    );
  });
};

/** A resend that undid a later change would set a value in more revisions than it had saves. */
export const checkNoEditIsAppliedTwice = ({ saveLog }, { revisions }) => {
  const edits = saveLog
    .list('edit')
    .filter(edit => UNIQUE_FIELDS.includes(edit.field));
  const appliedValues = revisions.flatMap(({ changes }) =>
    Object.values(changes).map(change => change.new),
  );
  for (const { value } of edits) {
    const saveCount = edits.filter(edit => edit.value === value).length;
    const revisionCount = appliedValues.filter(item => item === value).length;
    assert(
      revisionCount <= saveCount,
      `"${value}" was saved ${saveCount} times and applied ${revisionCount} times`,
    );
  }
};

/** A phone may replace only a description that its user saw or wrote. */
export const checkNoUnseenDescriptionIsReplaced = (
  { site, phones },
  { revisions },
) => {
  for (const { username, seenDescriptions } of phones) {
    const changes = listRevisionsBy(site, revisions, username)
      .map(revision => revision.changes.description)
      .filter(Boolean);
    for (const { old: replacedText } of changes.filter(change => change.old)) {
      assert(
        seenDescriptions.has(replacedText) ||
          changes.some(change => change.new === replacedText),
        `${username} replaced "${replacedText}" without having seen it`,
      );
    }
  }
};
