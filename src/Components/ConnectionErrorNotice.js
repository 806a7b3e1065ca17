import { describeConnectionError } from '../Utils/describeError';
import Notice from './Notice';

const ConnectionErrorNotice = ({ errorCode }) => {
  const isOffline = errorCode === 'offline';

  return (
    <Notice
      accessible
      role="alert"
      tone={isOffline ? 'warning' : 'error'}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={describeConnectionError(errorCode)}
    />
  );
};

export default ConnectionErrorNotice;
