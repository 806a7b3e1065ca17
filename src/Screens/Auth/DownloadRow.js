import { StyleSheet } from 'react-native';
import Icon from '../../Components/Icon';
import ListRow from '../../Components/ListRow';
import ProgressBar from '../../Components/ProgressBar';
import { spacing } from '../../Theme/tokens';
import { formatNumber } from '../../Utils/formatNumber';
import { getDownloadProgress } from './firstSyncProgress';

const describeDownload = download => {
  if (!download) {
    return 'Waiting';
  }
  // A resumed download receives nothing for the entities that it had already finished.
  if (download.isDone && download.receivedCount === 0) {
    return 'Up to date';
  }
  const receivedCount = formatNumber(download.receivedCount);
  return download.isDone || !download.totalCount
    ? `${receivedCount} downloaded`
    : `${receivedCount} of ${formatNumber(download.totalCount)}`;
};

const DownloadRow = ({ download, ...rowProps }) => (
  <ListRow
    accessible
    subtitle={describeDownload(download)}
    trailing={
      download?.isDone && (
        <Icon name="checkmark-circle" size={24} color="success" />
      )
    }
    {...rowProps}
  >
    {download && !download.isDone && (
      <ProgressBar
        aria-label={rowProps.title}
        progress={getDownloadProgress(download)}
        style={styles.progressBar}
      />
    )}
  </ListRow>
);

const styles = StyleSheet.create({
  progressBar: { marginVertical: spacing.xs },
});

export default DownloadRow;
