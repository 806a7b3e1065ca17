import Footnote from '../../Components/Footnote';
import ListRow from '../../Components/ListRow';
import RowGroup from '../../Components/RowGroup';
import Screen from '../../Components/Screen';
import Section from '../../Components/Section';
import { usePlatform } from '../../Context/PlatformContext';
import useSheet from '../../Hooks/useSheet';
import SignOutSheet from '../Auth/SignOutSheet';
import AppearanceRow from './AppearanceRow';
import ProfileCard from './ProfileCard';
import useFeedbackActions from './useFeedbackActions';

const MoreScreen = () => {
  const { deviceInfo } = usePlatform();
  const { contactSupport, openSurvey, rateApp } = useFeedbackActions();
  const signOutSheet = useSheet();

  return (
    <Screen scroll title="More">
      <ProfileCard />
      <AppearanceRow />
      <Section title="Help and feedback">
        <RowGroup>
          <ListRow
            title="Contact us"
            icon="mail-outline"
            onPress={contactSupport}
          />
          <ListRow
            title="User survey"
            icon="chatbox-ellipses-outline"
            onPress={openSurvey}
          />
          <ListRow title="Rate us" icon="star-outline" onPress={rateApp} />
        </RowGroup>
      </Section>
      <ListRow
        title="Sign out"
        titleColor="error"
        icon="log-out-outline"
        tone="error"
        showChevron={false}
        onPress={signOutSheet.open}
      />
      <Footnote>{`Walkdown ${deviceInfo.getAppVersion()}`}</Footnote>
      <SignOutSheet
        visible={signOutSheet.visible}
        onClose={signOutSheet.close}
      />
    </Screen>
  );
};

export default MoreScreen;
