import RecorderMiniTransport from '../../components/feature/recorder/RecorderMiniTransport';
import {ROUTE_NAMES} from '../../constants/routeNames';
import ImportScreen from '../../screens/Import/Import.screen';
import ProjectsScreen from '../../screens/Projects/Projects.screen';
import RecorderScreen from '../../screens/Recorder/Recorder.screen';
import StudioEditorScreen from '../../screens/StudioEditor/StudioEditor.screen';
import TrackScreen from '../../screens/Track/Track.screen';

export default [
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
];
