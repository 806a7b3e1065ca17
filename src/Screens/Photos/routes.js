import PhotoViewerScreen from './PhotoViewerScreen';

export const photoRoutes = [
  // A horizontal swipe changes the photo, so it must not also leave the screen.
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
