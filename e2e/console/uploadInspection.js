import axios from 'axios';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';

const createApiClient = async site => {
  const client = axios.create({ baseURL: site.url, proxy: false });
  const { data } = await client.post('/auth/login', site.getLogin());
  client.defaults.headers.Authorization = `Bearer ${data.accessToken}`;
  return client;
};

/**
 * Uploads an inspection of the site's first template at its first account, without the app.
 * `answers` holds one `{value, note?, photoCount?}` for each question. Resolves to the id.
 */
export const uploadInspection = async (site, answers) => {
  const client = await createApiClient(site);
  const [template] = site.templates;
  const questions = template.sections.flatMap(section => section.questions);
  const now = new Date().toISOString();
  const answerPayloads = answers.map(
    ({ value, note = null, photoCount = 0 }, index) => ({
      id: randomUUID(),
      questionId: questions[index].id,
      value,
      na: false,
      note,
      photoIds: Array.from({ length: photoCount }, () => randomUUID()),
    }),
  );

  for (const answer of answerPayloads) {
    for (const photoId of answer.photoIds) {
      await client.postForm('/photos', {
        id: photoId,
        ownerType: 'answer',
        ownerId: answer.id,
        takenAt: now,
        file: fs.createReadStream(SAMPLE_PHOTO_PATH),
      });
    }
  }
  const { data } = await client.post('/inspections', {
    id: randomUUID(),
    templateId: template.id,
    templateVersion: template.version,
    accountId: site.accounts[0].id,
    startedAt: now,
    completedAt: now,
    answers: answerPayloads,
  });
  return data.serverId;
};
