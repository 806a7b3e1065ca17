const GOOD_SCORE_PERCENT = 90;
const FAIR_SCORE_PERCENT = 70;

/** Returns the palette key for the ring or bar of `scorePercent`, which may be null. */
const getScoreColor = scorePercent => {
  if (scorePercent === null) {
    return 'neutral';
  }
  if (scorePercent >= GOOD_SCORE_PERCENT) {
    return 'success';
  }
  return scorePercent >= FAIR_SCORE_PERCENT ? 'warningFill' : 'error';
};

export default getScoreColor;
