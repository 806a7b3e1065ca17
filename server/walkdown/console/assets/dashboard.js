import { watchChanges } from './scripts/liveUpdates';
import { drawScoreChart } from './scripts/scoreChart';

const panels = document.getElementById('dashboard-panels');
const liveStatus = document.getElementById('live-status');
let chart = drawScoreChart(panels);

const replacePanels = html => {
  const focusedIndex = [...panels.querySelectorAll('a')].indexOf(
    document.activeElement,
  );
  chart?.destroy();
  panels.innerHTML = html;
  chart = drawScoreChart(panels);
  panels.querySelectorAll('a')[focusedIndex]?.focus({ preventScroll: true });
};

const refreshPanels = async () => {
  const response = await fetch(panels.dataset.url);
  if (response.redirected) {
    // The session has ended, and reloading leads to the sign-in page.
    window.location.reload();
    return;
  }
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned ${response.status}`);
  }
  replacePanels(await response.text());
};

const showLiveStatus = isLive => {
  liveStatus.textContent = isLive ? 'Live' : 'Reconnecting';
  liveStatus.className = `tag live-status ${isLive ? 'tone-success' : 'tone-warning'}`;
};

watchChanges({ refresh: refreshPanels, onStatusChange: showLiveStatus });
