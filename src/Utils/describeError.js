const CONNECTION_ERROR_MESSAGES = {
  offline: "You're offline. Connect to Wi-Fi or cellular and try again.",
  site_unreachable:
    "Can't reach the site. Check your connection and try again.",
  site_not_found: 'Site not found. Check the host name and your connection.',
  timeout: 'The site took too long to answer. Try again.',
  server_error: 'The site had a problem. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  password_required: 'Your session has expired. Enter your password to sync.',
  subscription_ended:
    'Your organisation has no active subscription. Contact your administrator.',
};

const RECORD_ERROR_MESSAGES = {
  timeout: 'The site took too long to answer.',
  server_error: 'The site had a problem saving this.',
  rate_limited: 'The site was too busy to take this.',
  payload_too_large: 'This is too large for the site.',
  upload_blocked:
    'A firewall blocked this upload. Try another network, or ask your administrator.',
  photo_unreadable: "A photo is damaged and can't be uploaded.",
  photo_limit_reached: 'The site has no room for more photos on this record.',
};

/** Returns the user's message for the error code of a sign-in or of a whole sync run. */
export const describeConnectionError = errorCode =>
  CONNECTION_ERROR_MESSAGES[errorCode] ??
  'Something went wrong on this phone. Check its free storage and try again.';

/** Returns the user's message for a record's `syncError` code. Other refusals quote `siteMessage`, if there is one. */
export const describeRecordError = (errorCode, siteMessage) =>
  RECORD_ERROR_MESSAGES[errorCode] ??
  `The site didn't accept this. ${siteMessage ?? ''}`.trim();
