import { checkPhoneAgreesWithSite } from './agreement';
import {
  checkEditsAreAccountedFor,
  checkNoEditIsAppliedTwice,
  checkNoUnseenDescriptionIsReplaced,
} from './edits';
import {
  checkAnswersMatch,
  checkCompletionNotices,
  checkRecordsArriveOnce,
  checkResolutionsArriveOnce,
} from './exactlyOnce';

export const checkInvariants = async (environment, siteState) => {
  checkRecordsArriveOnce(environment, siteState);
  checkResolutionsArriveOnce(environment, siteState);
  checkAnswersMatch(environment, siteState);
  checkCompletionNotices(siteState);
  checkEditsAreAccountedFor(environment, siteState);
  checkNoEditIsAppliedTwice(environment, siteState);
  checkNoUnseenDescriptionIsReplaced(environment, siteState);
  for (const phone of environment.phones) {
    await checkPhoneAgreesWithSite(phone, siteState);
  }
};
