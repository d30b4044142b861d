import {pageStatus} from '../../browser/state';
import {PanelSection} from '../parts';
import SettingSwitch from './SettingSwitch';

const PhoneSection = () => (
  <PanelSection title="Phone" icon="cellphone">
    <SettingSwitch name="isCallActive" label="Phone call" />
    <SettingSwitch
      name="isOtherAppPlaying"
      label="Music from another app"
      hint="Interrupts, unless the app mixes with others"
    />
    <SettingSwitch
      name="isInBackground"
      state={pageStatus}
      label="App in background"
    />
    <SettingSwitch name="isMicrophoneDenied" label="Deny microphone" />
    <SettingSwitch name="isMusicLibraryDenied" label="Deny music library" />
    <SettingSwitch name="isStorageLow" label="Low storage" />
    <SettingSwitch name="isOffline" label="Offline" />
  </PanelSection>
);

export default PhoneSection;
