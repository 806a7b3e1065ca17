import { formatCount } from '../../Utils/formatNumber';

const TYPED_CONFIRMATION_LABEL = 'Type DELETE to sign out anyway';

const describeDeletion = (count, suffix = '') =>
  `Signing out deletes ${count === 1 ? 'it' : 'them'} from this phone${suffix}. This can't be undone.`;

/** Returns the texts of the sign-out confirmation. `counts` is undefined when they could not be read. */
const describeSignOut = counts => {
  if (!counts) {
    return {
      title: 'Sign out?',
      message:
        "Signing out deletes any work on this phone that hasn't been uploaded.",
      typedConfirmationLabel: TYPED_CONFIRMATION_LABEL,
    };
  }

  const { pendingCount, draftCount } = counts;
  const drafts = formatCount(draftCount, 'draft');
  if (pendingCount > 0) {
    return {
      title: `${formatCount(pendingCount, "record hasn't", "records haven't")} been uploaded`,
      message: describeDeletion(
        pendingCount,
        draftCount > 0 ? `, along with ${drafts}` : '',
      ),
      typedConfirmationLabel: TYPED_CONFIRMATION_LABEL,
    };
  }
  if (draftCount > 0) {
    return {
      title: `${formatCount(draftCount, "draft isn't", "drafts aren't")} finished`,
      message: describeDeletion(draftCount),
      typedConfirmationLabel: TYPED_CONFIRMATION_LABEL,
    };
  }
  return {
    icon: 'log-out-outline',
    title: 'Sign out?',
    message:
      "Nothing is waiting to upload. You'll need a connection to sign in again.",
  };
};

export default describeSignOut;
