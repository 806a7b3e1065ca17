import {
  CategoryScale,
  Chart,
  Filler,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
} from 'chart.js';

const AXIS_STEP = 10;

Chart.register(
  CategoryScale,
  Filler,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
);

const getColor = name =>
  getComputedStyle(document.body).getPropertyValue(`--color-${name}`);

const calculateAxisMinimum = scores => {
  const lowestScore = Math.min(...scores.filter(score => score !== null));
  return Math.max(0, (Math.floor(lowestScore / AXIS_STEP) - 1) * AXIS_STEP);
};

const buildOptions = scores => ({
  animation: false,
  maintainAspectRatio: false,
  interaction: { mode: 'index', intersect: false },
  plugins: {
    tooltip: {
      backgroundColor: getColor('sidebar'),
      displayColors: false,
      padding: 10,
      callbacks: { label: ({ raw }) => `${raw.toFixed(1)}%` },
    },
  },
  scales: {
    x: {
      offset: scores.length === 1,
      border: { display: false },
      grid: { display: false },
      ticks: { align: 'inner', maxRotation: 0, maxTicksLimit: 5 },
    },
    y: {
      min: calculateAxisMinimum(scores),
      max: 100,
      border: { display: false },
      grid: { color: getColor('border'), drawTicks: false },
      ticks: {
        stepSize: AXIS_STEP,
        padding: 8,
        callback: value => `${value}%`,
      },
    },
  },
});

/** Draws the `[data-score]` elements in `container`. Returns null when there are none. */
export const drawScoreChart = container => {
  const points = [...container.querySelectorAll('[data-score]')];
  if (points.length === 0) {
    return null;
  }
  const scores = points.map(point => JSON.parse(point.dataset.score));
  Chart.defaults.font.family = getComputedStyle(document.body).fontFamily;
  Chart.defaults.color = getColor('text-secondary');

  return new Chart(container.querySelector('canvas'), {
    type: 'line',
    data: {
      labels: points.map(point => point.dataset.label),
      datasets: [
        {
          data: scores,
          borderColor: getColor('primary'),
          borderWidth: 2.5,
          backgroundColor: `${getColor('primary')}14`,
          pointBackgroundColor: getColor('primary'),
          pointRadius: scores.length === 1 ? 5 : 2,
          clip: false,
          fill: true,
          spanGaps: true,
        },
      ],
    },
    options: buildOptions(scores),
  });
};
