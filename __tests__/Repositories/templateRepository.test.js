import {
  deleteUnusedTemplateVersions,
  getLatestTemplateVersion,
  listTemplates,
  storeTemplates,
} from '../../src/Repositories/templateRepository';
import { openTestDraft } from '../support/draftFixtures';
import { buildTemplate } from '../support/factories';
import { openTestStorage } from '../support/storageFixtures';

test('a deactivated template is not listed', async () => {
  const { database } = await openTestStorage();

  await storeTemplates(database, [buildTemplate({ active: false })]);

  expect(await listTemplates(database)).toEqual([]);
});

test('sections are stored by their order', async () => {
  const { database } = await openTestStorage();
  const template = buildTemplate({
    sections: [
      { order: 1, questions: [] },
      { order: 0, questions: [] },
    ],
  });

  await storeTemplates(database, [template]);

  const { sections } = await getLatestTemplateVersion(database, template.id);
  expect(sections).toMatchObject([{ order: 0 }, { order: 1 }]);
});

test('a newer version does not change a draft', async () => {
  const { database, template, readInspection } = await openTestDraft();

  await storeTemplates(database, [
    buildTemplate({ id: template.id, version: 2, name: 'Renamed' }),
  ]);

  expect(await readInspection()).toMatchObject({
    templateName: template.name,
    sections: template.sections,
  });
});

test('pruning keeps the latest version and the versions that inspections use', async () => {
  const { database, template } = await openTestDraft();
  await storeTemplates(database, [{ ...template, version: 2 }]);
  await storeTemplates(database, [{ ...template, version: 3 }]);

  await deleteUnusedTemplateVersions(database);

  expect(
    await database.getAll(
      'SELECT version FROM templateVersions ORDER BY version',
    ),
  ).toEqual([{ version: 1 }, { version: 3 }]);
});
