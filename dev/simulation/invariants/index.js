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

export const checkInvariants = async (world, siteState) => {
  checkRecordsArriveOnce(world, siteState);
  checkResolutionsArriveOnce(world, siteState);
  checkAnswersMatch(world, siteState);
  checkCompletionNotices(siteState);
  checkEditsAreAccountedFor(world, siteState);
  checkNoEditIsAppliedTwice(world, siteState);
  checkNoUnseenDescriptionIsReplaced(world, siteState);
  for (const phone of world.phones) {
    await checkPhoneAgreesWithSite(phone, siteState);
  }
};
