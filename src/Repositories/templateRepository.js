import { replaceRows } from '../Database/replaceRows';
import { listQuestions } from '../Domain/answerRules';

const TEMPLATE_COLUMNS = ['id', 'name', 'version', 'active', 'updatedAt'];
const VERSION_COLUMNS = [
  'templateId',
  'version',
  'name',
  'sectionCount',
  'questionCount',
  'sections',
];

const buildVersionRow = ({ id, version, name, sections }) => ({
  templateId: id,
  version,
  name,
  sectionCount: sections.length,
  questionCount: listQuestions(sections).length,
  sections: JSON.stringify(
    [...sections].sort((first, second) => first.order - second.order),
  ),
});

/** Earlier versions stay, because an inspection keeps the version that it started with. */
export const storeTemplates = (database, templates) =>
  database.runTransaction(async transaction => {
    await replaceRows(transaction, 'templates', TEMPLATE_COLUMNS, templates);
    await replaceRows(
      transaction,
      'templateVersions',
      VERSION_COLUMNS,
      templates.map(buildVersionRow),
    );
  });

/** Lists the latest version of each active template, by name. */
export const listTemplates = database =>
  database.getAll(
    `SELECT id, templates.name, sectionCount, questionCount,
       (SELECT max(startedAt) FROM inspections WHERE templateId = templates.id) AS lastUsedAt
     FROM templates
     JOIN templateVersions ON templateId = id AND templateVersions.version = templates.version
     WHERE active
     ORDER BY templates.name COLLATE NOCASE`,
  );

/** @returns {Promise<{version: number, sections: object[]} | null>} */
export const getLatestTemplateVersion = async (database, templateId) => {
  const row = await database.getFirst(
    `SELECT templates.version, sections
     FROM templates
     JOIN templateVersions ON templateId = id AND templateVersions.version = templates.version
     WHERE id = ?`,
    [templateId],
  );
  return row && { version: row.version, sections: JSON.parse(row.sections) };
};

export const deleteUnusedTemplateVersions = database =>
  database.run(
    `DELETE FROM templateVersions
     WHERE (templateId, version) NOT IN (
       SELECT id, version FROM templates
       UNION SELECT templateId, templateVersion FROM inspections
     )`,
  );
