import { shortenText } from './shortenText';

const MAX_DETAILS_LENGTH = 80;

export const formatAccountDetails = ({ code, address }) =>
  shortenText([code, address].filter(Boolean).join(' · '), MAX_DETAILS_LENGTH);
