const numberFormat = new Intl.NumberFormat('en-US');

export const formatNumber = number => numberFormat.format(number);

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatScore = scorePercent =>
  scorePercent === null ? 'Not scored' : `${scorePercent.toFixed(1)}%`;
