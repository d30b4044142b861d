import {ROUTE_NAMES} from '../../constants/routeNames';
import EffectEditorScreen from '../../screens/EffectEditor/EffectEditor.screen';
import LiveScreen from '../../screens/Live/Live.screen';
import PresetsScreen from '../../screens/Presets/Presets.screen';
import SoundCheckTransport from '../../components/feature/live/SoundCheckTransport';
import looperRoutes from './looperRoutes';
import recorderRoutes from './recorderRoutes';
import settingsRoutes from './settingsRoutes';
import storeRoutes from './storeRoutes';

// A route with `tabIcon` is a tab. Its optional `miniTransport` shows above the other tabs.
const ROUTES = [
  {
    name: ROUTE_NAMES.live,
    component: LiveScreen,
    tabIcon: 'microphone-variant',
    miniTransport: SoundCheckTransport,
  },
  {name: ROUTE_NAMES.effectEditor, component: EffectEditorScreen},
  {name: ROUTE_NAMES.presets, component: PresetsScreen},
  ...recorderRoutes,
  ...looperRoutes,
  ...settingsRoutes,
  ...storeRoutes,
];

export const TAB_ROUTES = ROUTES.filter(route => route.tabIcon);

export const STACK_ROUTES = ROUTES.filter(route => !route.tabIcon);
