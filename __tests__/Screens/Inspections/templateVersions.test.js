import { screen } from '@testing-library/react-native';
import {
  answerQuestion,
  buildNumberedQuestions,
  buildTemplateContent,
  completeInspection,
  leaveForm,
  leaveResult,
  openDraft,
  showDraft,
} from '../../support/inspectionSteps';
import { setConnected } from '../../support/renderApp';
import { openTab, syncNow } from '../../support/shellSteps';

test('a draft completes, uploads and scores as version 1 after version 2 is published and deactivated', async () => {
  const { site, platform } = await showDraft(buildNumberedQuestions(2));
  await answerQuestion('Item 1', 'Yes');
  await leaveForm();
  const { id, sections } = site.templates[0];
  const [firstQuestion, secondQuestion] = sections[0].questions;
  await site.publishTemplate({
    id,
    ...buildTemplateContent([
      { ...firstQuestion, weight: 9 },
      secondQuestion,
      { text: 'Added in version 2', type: 'yesNo', required: true },
    ]),
  });
  await site.deactivateTemplate(id);
  await setConnected(platform, true);
  await syncNow();

  await openTab('Inspections');
  await openDraft();
  await answerQuestion('Item 2', 'No');
  await completeInspection();
  expect(screen.getByLabelText('Score 50.0%')).toBeOnTheScreen();
  await leaveResult();
  await syncNow();

  expect((await site.getState()).inspections).toMatchObject([
    { templateVersion: 1, scorePercent: 50 },
  ]);
});
