import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastCard from './ToastCard';

const renderToast = ({ type, text1, isVisible }) => (
  <ToastCard type={type} message={text1} isVisible={isVisible} />
);

const TOAST_RENDERERS = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 6} />;
};

export default ToastHost;
