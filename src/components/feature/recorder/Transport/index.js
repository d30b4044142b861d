import {useDispatch, useSelector} from 'react-redux';
import {toggleMarkers} from '../../../../stores/slices/recorder/markerThunks';
import {
  selectEndFrame,
  selectIsPlaying,
  selectIsRecording,
  selectProject,
} from '../../../../stores/slices/recorder/selectors';
import {
  returnToStart,
  stopTransport,
  togglePlayback,
} from '../../../../stores/slices/recorder/transportThunks';
import {IconBadge, Row, Text, Touchable} from '../../../common';
import {MARKERS} from '../markers';
import RecordButton from './RecordButton';
import styles from './style';

const TransportButton = ({icon, title, label = title, isActive, ...props}) => (
  <Touchable label={label} style={styles.button} {...props}>
    <IconBadge icon={icon} isActive={isActive} size={44} />
    <Text variant="caption">{title}</Text>
  </Touchable>
);

const MarkerSwitch = ({marker, disabled}) => {
  const dispatch = useDispatch();
  const isEnabled = useSelector(
    state => selectProject(state)[marker.enabledField],
  );
  return (
    <TransportButton
      role="switch"
      aria-checked={isEnabled}
      icon={marker.icon}
      title={marker.title}
      isActive={isEnabled}
      disabled={disabled}
      onPress={() => dispatch(toggleMarkers(marker))}
    />
  );
};

/** Loop, stop and play. `canRecord` adds record and punch. */
const Transport = ({canRecord}) => {
  const dispatch = useDispatch();
  const isPlaying = useSelector(selectIsPlaying);
  const isRecording = useSelector(selectIsRecording);
  const hasAudio = useSelector(state => selectEndFrame(state) > 0);

  return (
    <Row style={styles.transport}>
      <MarkerSwitch marker={MARKERS.loop} disabled={isRecording} />
      {isPlaying || isRecording ? (
        <TransportButton
          icon="stop"
          title="Stop"
          onPress={() => dispatch(stopTransport())}
        />
      ) : (
        <TransportButton
          icon="skip-previous"
          title="Rewind"
          onPress={() => dispatch(returnToStart())}
        />
      )}
      {canRecord && <RecordButton />}
      <TransportButton
        icon={isPlaying ? 'pause' : 'play'}
        title={isPlaying ? 'Pause' : 'Play'}
        isActive={isPlaying}
        disabled={isRecording || !(hasAudio || isPlaying)}
        onPress={() => dispatch(togglePlayback())}
      />
      {canRecord && (
        <MarkerSwitch marker={MARKERS.punch} disabled={isRecording} />
      )}
    </Row>
  );
};

export default Transport;
