export const formatAccountDetails = ({ code, address }) =>
  [code, address].filter(Boolean).join(' · ');
