import { AppError } from '../Domain/AppError';

export const requireConnection = async network => {
  const { isConnected } = await network.getState();
  if (!isConnected) {
    throw new AppError('offline', 'The device has no network connection');
  }
};
