import useStatusBanner from '../Hooks/useStatusBanner';
import Banner from './Banner';

const StatusBanner = () => {
  const bannerProps = useStatusBanner();
  return bannerProps && <Banner {...bannerProps} />;
};

export default StatusBanner;
