import { screen } from '@testing-library/react-native';
import { createTestSite } from '../../../dev/testing/testSite';
import { getCalendarDate } from '../../../src/Utils/formatDate';
import {
  addNote,
  answerQuestion,
  buildTemplateContent,
  chooseTemplate,
  completeInspection,
  createWorkOrderFromAnswer,
  EXIT_QUESTION,
  leaveForm,
  leaveResult,
  showDraft,
  signInAndGoOffline,
  startDueInspection,
  startInspection,
} from '../../support/inspectionSteps';
import { setConnected } from '../../support/renderApp';
import { syncNow } from '../../support/shellSteps';

describe('a daily schedule', () => {
  const showSchedule = async () => {
    const site = await createTestSite({
      settings: { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
      templates: [buildTemplateContent([EXIT_QUESTION])],
    });
    await site.createSchedule({
      templateId: site.templates[0].id,
      accountIds: [site.accounts[0].id],
      frequency: 'daily',
      startDate: getCalendarDate(),
      assigneeResourceId: site.users[0].resourceId,
    });
    return { site, platform: await signInAndGoOffline(site) };
  };

  test("one tap starts the inspection, and its upload completes today's occurrence", async () => {
    const { site, platform } = await showSchedule();

    await startDueInspection();
    await completeInspection();
    await leaveResult();
    await setConnected(platform, true);
    await syncNow();

    const { occurrences } = await site.getState();
    expect(
      occurrences.filter(occurrence => occurrence.completedAt),
    ).toMatchObject([{ dueDate: getCalendarDate() }]);
  });

  test('a started occurrence is listed as its draft only', async () => {
    await showSchedule();

    await startDueInspection();
    await leaveForm();

    await screen.findByText('Drafts');
    expect(screen.getByText('Due today')).toBeOnTheScreen();
    expect(screen.queryByText('Scheduled')).toBeNull();
  });

  test("an inspection chosen in the pickers counts for today's occurrence", async () => {
    await showSchedule();

    await startInspection();
    await completeInspection();
    await leaveResult();

    expect(await screen.findByText('Due tomorrow')).toBeOnTheScreen();
  });
});

describe('after an inspection with a failed answer and a work order', () => {
  const completeFailedInspection = async () => {
    const context = await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');
    await addNote(EXIT_QUESTION.text, 'East door sign is out.');
    await createWorkOrderFromAnswer(EXIT_QUESTION.text);
    await completeInspection();
    await leaveResult();
    return context;
  };

  test('the account picker shows its score and date', async () => {
    await completeFailedInspection();

    await chooseTemplate();

    expect(
      await screen.findByText('0.0% · Last visit today'),
    ).toBeOnTheScreen();
  });

  test('another phone shows the failure, its note and the open work order, offline', async () => {
    const { site, platform } = await completeFailedInspection();
    await setConnected(platform, true);
    await syncNow();
    await screen.unmountAsync();
    await signInAndGoOffline(site);

    await startInspection();

    expect(await screen.findByText(/^Failed last time/)).toBeOnTheScreen();
    expect(screen.getByText('East door sign is out.')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^WO-\d+ is still open/ }),
    ).toBeOnTheScreen();
  });

  test('failing again links to the open work order before it offers another', async () => {
    await completeFailedInspection();
    await startInspection();

    await answerQuestion(EXIT_QUESTION.text, 'No');

    const [link, offer] = screen.getAllByRole('button', { name: /work order/ });
    expect(link).toHaveAccessibleName(/^A work order is still open/);
    expect(offer).toHaveAccessibleName('Create another work order');
  });

  test('the next result shows the change in score', async () => {
    await completeFailedInspection();
    await startInspection();
    await answerQuestion(EXIT_QUESTION.text, 'Yes');

    await completeInspection();

    expect(screen.getByText(/^Up 100\.0 from 0\.0%/)).toBeOnTheScreen();
  });
});
