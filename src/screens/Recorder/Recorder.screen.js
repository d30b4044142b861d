import {useNavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Chip, CompactTextArea, Screen} from '../../components/common';
import ExportSheet from '../../components/feature/recorder/ExportSheet';
import LaneList from '../../components/feature/recorder/LaneList';
import TimelineHeader from '../../components/feature/recorder/TimelineHeader';
import Transport from '../../components/feature/recorder/Transport';
import {ROUTE_NAMES} from '../../constants/routeNames';
import useOverview from '../../components/feature/recorder/useOverview';
import {recorderStateChanged} from '../../stores/slices/recorder';
import {
  selectEndFrame,
  selectIsRecording,
  selectProject,
} from '../../stores/slices/recorder/selectors';

const RecorderScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const projectId = useSelector(state => selectProject(state).id);
  const hasAudio = useSelector(state => selectEndFrame(state) > 0);
  const isRecording = useSelector(selectIsRecording);
  const view = useOverview();
  const [isExportOpen, setIsExportOpen] = useState(false);

  // Unlike focus, this stays true under the screens that the tab opens, such as a track's effects.
  const isTabActive = useNavigationState(
    ({routes, index}) => routes[index].key === route.key,
  );
  useEffect(() => {
    dispatch(recorderStateChanged({isTabActive}));
    return () => dispatch(recorderStateChanged({isTabActive: false}));
  }, [dispatch, isTabActive]);

  return (
    <Screen
      title="Recorder"
      isScrollable={false}
      headerRight={
        <>
          <Chip
            icon="folder-outline"
            title="Projects"
            disabled={isRecording}
            onPress={() => navigation.navigate(ROUTE_NAMES.projects)}
          />
          <Chip
            icon="export-variant"
            title="Export"
            disabled={isRecording || !hasAudio}
            onPress={() => setIsExportOpen(true)}
          />
        </>
      }
      footer={<Transport canRecord />}>
      <CompactTextArea>
        <TimelineHeader view={view} />
      </CompactTextArea>
      <LaneList key={projectId} view={view} />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
};

export default RecorderScreen;
