import { startApp } from './startApp';
import { startFrame } from './startFrame';

// The frame page loads `?phone` in an iframe, so the app gets a window of a phone's size.
if (new URLSearchParams(window.location.search).has('phone')) {
  startApp();
} else {
  startFrame();
}
