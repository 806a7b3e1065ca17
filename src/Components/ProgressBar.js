import { useTheme } from '@rneui/themed';
import { Bar } from 'react-native-progress';

// The bar is not animated, because a recycled list cell would animate from another record's value.
const ProgressBar = ({
  progress,
  color = 'primary',
  trackColor = 'border',
  ...viewProps
}) => {
  const { theme } = useTheme();

  return (
    <Bar
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      animated={false}
      progress={progress}
      width={null}
      height={6}
      borderWidth={0}
      borderRadius={3}
      color={theme.colors[color]}
      unfilledColor={theme.colors[trackColor]}
      {...viewProps}
    />
  );
};

export default ProgressBar;
