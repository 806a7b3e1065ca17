import getScoreColor from '../Theme/getScoreColor';
import { formatScore } from '../Utils/formatNumber';
import ProgressRing from './ProgressRing';

const ScoreRing = ({ scorePercent, size = 60, style }) => {
  const isScored = scorePercent !== null;
  const scoreText = formatScore(scorePercent);

  return (
    <ProgressRing
      role="img"
      aria-label={isScored ? `Score ${scoreText}` : scoreText}
      progress={isScored ? scorePercent / 100 : 0}
      label={isScored ? scoreText : '–'}
      color={getScoreColor(scorePercent)}
      // A score of 0 has no arc, and would look like an inspection with no score.
      trackColor={scorePercent === 0 ? 'errorContainer' : 'border'}
      size={size}
      style={style}
    />
  );
};

export default ScoreRing;
