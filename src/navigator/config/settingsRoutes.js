import {ROUTE_NAMES} from '../../constants/routeNames';
import LicencesScreen from '../../screens/Licences/Licences.screen';
import MidiScreen from '../../screens/Midi/Midi.screen';
import PrivacyScreen from '../../screens/Privacy/Privacy.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';

export default [
  {
    name: ROUTE_NAMES.settings,
    component: SettingsScreen,
    tabIcon: 'cog-outline',
  },
  {name: ROUTE_NAMES.midi, component: MidiScreen},
  {name: ROUTE_NAMES.privacy, component: PrivacyScreen},
  {name: ROUTE_NAMES.licences, component: LicencesScreen},
];
