import { createRoot } from 'react-dom/client';
import PreviewFrame from './PreviewFrame';

export const startFrame = () =>
  createRoot(document.getElementById('root')).render(<PreviewFrame />);
