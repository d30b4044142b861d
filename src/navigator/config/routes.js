import SoundCheckMiniTransport from '../../components/feature/live/SoundCheckMiniTransport';
import LooperMiniTransport from '../../components/feature/looper/LooperMiniTransport';
import RecorderMiniTransport from '../../components/feature/recorder/RecorderMiniTransport';
import ToolsMiniTransport from '../../components/feature/tools/ToolsMiniTransport';
import {ROUTE_NAMES} from '../../constants/routeNames';
import EffectEditorScreen from '../../screens/EffectEditor/EffectEditor.screen';
import ImportScreen from '../../screens/Import/Import.screen';
import LicensesScreen from '../../screens/Licenses/Licenses.screen';
import LiveScreen from '../../screens/Live/Live.screen';
import LooperScreen from '../../screens/Looper/Looper.screen';
import MicRoomScreen from '../../screens/MicRoom/MicRoom.screen';
import MidiScreen from '../../screens/Midi/Midi.screen';
import PresetsScreen from '../../screens/Presets/Presets.screen';
import PrivacyScreen from '../../screens/Privacy/Privacy.screen';
import ProjectsScreen from '../../screens/Projects/Projects.screen';
import RecorderScreen from '../../screens/Recorder/Recorder.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';
import StoreScreen from '../../screens/Store/Store.screen';
import StudioEditorScreen from '../../screens/StudioEditor/StudioEditor.screen';
import ToolsScreen from '../../screens/Tools/Tools.screen';
import TrackScreen from '../../screens/Track/Track.screen';

// A route with `tabIcon` is a tab. Its optional `miniTransport` shows above the other tabs.
const ROUTES = [
  {
    name: ROUTE_NAMES.live,
    component: LiveScreen,
    tabIcon: 'microphone-variant',
    miniTransport: SoundCheckMiniTransport,
  },
  {name: ROUTE_NAMES.effectEditor, component: EffectEditorScreen},
  {name: ROUTE_NAMES.presets, component: PresetsScreen},
  {
    name: ROUTE_NAMES.recorder,
    component: RecorderScreen,
    tabIcon: 'record-circle-outline',
    miniTransport: RecorderMiniTransport,
  },
  {name: ROUTE_NAMES.projects, component: ProjectsScreen},
  {name: ROUTE_NAMES.track, component: TrackScreen},
  {name: ROUTE_NAMES.studioEditor, component: StudioEditorScreen},
  {name: ROUTE_NAMES.import, component: ImportScreen},
  {
    name: ROUTE_NAMES.looper,
    component: LooperScreen,
    tabIcon: 'repeat',
    miniTransport: LooperMiniTransport,
  },
  {
    name: ROUTE_NAMES.tools,
    component: ToolsScreen,
    tabIcon: 'metronome',
    miniTransport: ToolsMiniTransport,
  },
  {
    name: ROUTE_NAMES.settings,
    component: SettingsScreen,
    tabIcon: 'cog-outline',
  },
  {name: ROUTE_NAMES.midi, component: MidiScreen},
  {name: ROUTE_NAMES.privacy, component: PrivacyScreen},
  {name: ROUTE_NAMES.licenses, component: LicensesScreen},
  {name: ROUTE_NAMES.micRoom, component: MicRoomScreen},
  {name: ROUTE_NAMES.store, component: StoreScreen},
];

export const TAB_ROUTES = ROUTES.filter(route => route.tabIcon);

export const STACK_ROUTES = ROUTES.filter(route => !route.tabIcon);
