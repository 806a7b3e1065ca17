import AnswerOptions from './AnswerOptions';
import ScoreStepper from './ScoreStepper';

const MAX_SCORE_WITH_ALL_BUTTONS = 10;
const MAX_ROW_LENGTH = 6;
const SHORTCUT_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const buildScoreRows = maxScore => {
  if (maxScore > MAX_SCORE_WITH_ALL_BUTTONS) {
    return [
      SHORTCUT_FRACTIONS.map(fraction => Math.round(fraction * maxScore)),
    ];
  }
  const scores = Array.from({ length: maxScore + 1 }, (_, score) => score);
  const middleIndex = Math.ceil(scores.length / 2);
  return scores.length > MAX_ROW_LENGTH
    ? [scores.slice(0, middleIndex), scores.slice(middleIndex)]
    : [scores];
};

/** A short scale has a button for each score. A long one has five shortcuts and a field. */
const ScoreInput = ({ question, answer, errorCode, onChange }) => (
  <>
    {buildScoreRows(question.maxScore).map((scores, _index, [firstRow]) => (
      <AnswerOptions
        key={scores[0]}
        question={question}
        answer={answer}
        values={scores}
        hasEmptyColumn={scores.length < firstRow.length}
        onChange={onChange}
      />
    ))}
    {question.maxScore > MAX_SCORE_WITH_ALL_BUTTONS && (
      <ScoreStepper
        question={question}
        answer={answer}
        errorCode={errorCode}
        onChange={onChange}
      />
    )}
  </>
);

export default ScoreInput;
