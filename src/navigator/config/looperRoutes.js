import LooperMiniTransport from '../../components/feature/looper/LooperMiniTransport';
import ToolsMiniTransport from '../../components/feature/tools/ToolsMiniTransport';
import {ROUTE_NAMES} from '../../constants/routeNames';
import LooperScreen from '../../screens/Looper/Looper.screen';
import ToolsScreen from '../../screens/Tools/Tools.screen';

export default [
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
];
