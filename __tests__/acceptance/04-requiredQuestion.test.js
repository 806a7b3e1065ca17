import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  buildNumberedQuestions,
  EXIT_QUESTION,
  findQuestionCard,
  queryQuestionCard,
  showDraft,
} from '../support/inspectionSteps';
import { pressButton } from '../support/shellSteps';

// FlashList's Jest setup gives every item this height.
const ITEM_HEIGHT = 100;

test('Required question: Complete is blocked, and the form scrolls to that question', async () => {
  await showDraft([
    ...buildNumberedQuestions(60),
    { ...EXIT_QUESTION, required: true },
    ...buildNumberedQuestions(20),
  ]);
  expect(queryQuestionCard(EXIT_QUESTION.text)).toBeNull();

  await pressButton('Complete');

  const card = await findQuestionCard(EXIT_QUESTION.text);
  expect(
    card.getByText('Answer this question or choose N/A.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Complete this inspection?')).toBeNull();
  // The section heading and 60 questions precede the required one.
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 61 * ITEM_HEIGHT }),
    ),
  );
});
