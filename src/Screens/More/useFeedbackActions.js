import { useSelector } from 'react-redux';
import { usePlatform } from '../../Context/PlatformContext';
import { selectProfile } from '../../Store/sessionSlice';
import { showInfoToast } from '../../Utils/toast';

const buildSupportMailUrl = ({ supportEmail, hostName, appVersion }) => {
  const recipient = supportEmail.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent('Walkdown support');
  const body = encodeURIComponent(
    `\r\n\r\nApp version: ${appVersion}\r\nHost name: ${hostName}`,
  );
  return `mailto:${recipient}?subject=${subject}&body=${body}`;
};

const useFeedbackActions = () => {
  const { deviceInfo, linking, storeReview } = usePlatform();
  const { hostName, tenant } = useSelector(selectProfile);
  const { supportEmail, surveyUrl } = tenant;

  const contactSupport = async () => {
    if (!supportEmail) {
      showInfoToast(
        "Your organisation hasn't set a support address. Ask your administrator for help.",
      );
      return;
    }
    const mailUrl = buildSupportMailUrl({
      supportEmail,
      hostName,
      appVersion: deviceInfo.getAppVersion(),
    });
    if (!(await linking.openUrl(mailUrl))) {
      showInfoToast(`This phone has no mail app. Write to ${supportEmail}.`);
    }
  };

  const openSurvey = async () => {
    if (!surveyUrl) {
      showInfoToast("Your organisation hasn't set up a survey.");
      return;
    }
    if (!(await linking.openUrl(surveyUrl))) {
      showInfoToast('This phone has no browser to open the survey in.');
    }
  };

  const rateApp = async () => {
    if (!(await storeReview.requestReview())) {
      showInfoToast('This phone has no app store to rate Walkdown in.');
    }
  };

  return { contactSupport, openSurvey, rateApp };
};

export default useFeedbackActions;
