import Tag from '../../../Components/Tag';
import { computeScoreChange } from '../../../Domain/scoring';
import { formatDate } from '../../../Utils/formatDate';
import { formatScore } from '../../../Utils/formatNumber';

const ScoreChange = ({ inspection }) => {
  const { scorePercent, previousScorePercent, previousCompletedAt } =
    inspection;
  const change = computeScoreChange(scorePercent, previousScorePercent);
  if (change === null) {
    return null;
  }

  const previousDate = formatDate(previousCompletedAt);
  if (change === 0) {
    return (
      <Tag plain icon="remove" label={`Same score as on ${previousDate}`} />
    );
  }
  const comparison = `${Math.abs(change).toFixed(1)} from ${formatScore(previousScorePercent)} on ${previousDate}`;
  return change > 0 ? (
    <Tag plain tone="success" icon="trending-up" label={`Up ${comparison}`} />
  ) : (
    <Tag plain tone="error" icon="trending-down" label={`Down ${comparison}`} />
  );
};

export default ScoreChange;
