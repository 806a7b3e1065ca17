import { test } from '../../support/fixtures';
import { expectAccessible } from '../consolePage';
import { FIRE_CHECK } from './editorSteps';
import {
  EDITOR_STATES,
  EMPTY_SITE_STATES,
  IMPORT_STATES,
  RECORD_STATES,
  visitStates,
} from './setupStates';
import { addDailySchedule, EMPTY_SITE, signInAsAdmin } from './setupSteps';

const STATES_BY_SUBJECT = {
  'an empty site': EMPTY_SITE_STATES,
  'the import wizard': IMPORT_STATES,
  'the template editor': EDITOR_STATES,
};

for (const [subject, states] of Object.entries(STATES_BY_SUBJECT)) {
  test(`${subject} has no serious accessibility violation`, async ({
    page,
  }) => {
    const site = await signInAsAdmin(page, EMPTY_SITE);

    await visitStates(page, site, states, () => expectAccessible(page));
  });
}

test('set-up lists and forms have no serious accessibility violation', async ({
  page,
}) => {
  const site = await signInAsAdmin(page, { templates: [FIRE_CHECK] });
  await addDailySchedule(page, {
    templateName: FIRE_CHECK.name,
    accountName: site.accounts[0].name,
  });

  await visitStates(page, site, RECORD_STATES, () => expectAccessible(page));
});
