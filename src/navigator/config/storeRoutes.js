import {ROUTE_NAMES} from '../../constants/routeNames';
import MicRoomScreen from '../../screens/MicRoom/MicRoom.screen';
import StoreScreen from '../../screens/Store/Store.screen';

export default [
  {name: ROUTE_NAMES.micRoom, component: MicRoomScreen},
  {name: ROUTE_NAMES.store, component: StoreScreen},
];
