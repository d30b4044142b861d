import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {ScrollView} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {PRODUCT_IDS} from '../../../../domain/products';
import {formatCount} from '../../../../domain/parameters';
import {MAX_TRACK_COUNT} from '../../../../domain/recorder/project';
import useOpenStore from '../../../../hooks/useOpenStore';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {
  selectIsRecording,
  selectProject,
  selectTracks,
} from '../../../../stores/slices/recorder/selectors';
import {addTrack} from '../../../../stores/slices/recorder/trackThunks';
import {Chip, InlineNotice, Row} from '../../../common';
import AudioFaultNotice from '../../live/AudioFaultNotice';
import BackingLane from '../BackingLane';
import TrackLane from '../TrackLane';
import styles from './style';

const LaneList = ({view}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const tracks = useSelector(selectTracks);
  const backingTrack = useSelector(state => selectProject(state).backingTrack);
  const trackCount = useSelector(state => selectProject(state).tracks.length);
  const {hasRecorder} = useSelector(selectAccess);
  const isRecording = useSelector(selectIsRecording);
  const [expandedId, setExpandedId] = useState(
    tracks.length === 1 ? tracks[0].id : null,
  );

  const scrollViewRef = useRef(null);
  const laidOutTrackCountRef = useRef(trackCount);

  const lockedTrackCount = trackCount - tracks.length;
  const isFull = tracks.length === MAX_TRACK_COUNT;
  const unlockRecorder = () => openStore(PRODUCT_IDS.recorder);
  const addLane = () => {
    setExpandedId(null);
    dispatch(addTrack());
  };
  const revealNewLane = () => {
    if (trackCount > laidOutTrackCountRef.current) {
      scrollViewRef.current.scrollToEnd();
    }
    laidOutTrackCountRef.current = trackCount;
  };
  const getLaneProps = ({id}) => ({
    view,
    isExpanded: id === expandedId,
    onExpand: setExpandedId,
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealNewLane}
      contentContainerStyle={styles.lanes}>
      <AudioFaultNotice />
      {backingTrack && (
        <BackingLane
          backingTrack={backingTrack}
          {...getLaneProps(backingTrack)}
        />
      )}
      {tracks.map(track => (
        <TrackLane key={track.id} track={track} {...getLaneProps(track)} />
      ))}
      {lockedTrackCount > 0 && (
        <InlineNotice
          icon="lock"
          message={`This project keeps ${formatCount(lockedTrackCount, 'more track')}. Unlock the Recorder to hear all of it.`}
          actionTitle="Unlock"
          onAction={unlockRecorder}
        />
      )}
      <Row style={styles.actions}>
        <Chip
          icon={hasRecorder ? 'plus' : 'lock'}
          title={isFull ? `All ${MAX_TRACK_COUNT} tracks used` : 'Add track'}
          accessibilityHint={hasRecorder ? undefined : 'Opens the Store'}
          disabled={isRecording || isFull}
          onPress={hasRecorder ? addLane : unlockRecorder}
          style={styles.action}
        />
        <Chip
          icon="music-note-plus"
          title="Import a song"
          disabled={isRecording}
          onPress={() => navigation.navigate(ROUTE_NAMES.import)}
          style={styles.action}
        />
      </Row>
    </ScrollView>
  );
};

export default LaneList;
