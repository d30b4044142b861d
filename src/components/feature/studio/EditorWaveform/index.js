import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';
import {createViewScale} from '../../../../domain/recorder/timeline';
import useGestureValue from '../../../../hooks/useGestureValue';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {selectActiveLoopRegion} from '../../../../stores/slices/recorder/selectors';
import {seekTo} from '../../../../stores/slices/recorder/transportThunks';
import {Card, Row, Text} from '../../../common';
import MarkerStrip from '../../recorder/MarkerStrip';
import {createTap} from '../../timeline/gestures';
import Playhead from '../../timeline/Playhead';
import PlayheadTime from '../../timeline/PlayheadTime';
import RegionOverlay from '../../timeline/RegionOverlay';
import Ruler from '../../timeline/Ruler';
import useRegionDrag from '../../timeline/useRegionDrag';
import Waveform from '../../timeline/Waveform';
import useZoomedView from '../useZoomedView';
import styles from './style';
import ZoomControls from './ZoomControls';

/** Drag selects, a tap places the playhead and clears the selection, and a pinch zooms and scrolls. */
const EditorWaveform = ({track, selection, onSelect}) => {
  const dispatch = useDispatch();
  const loopRegion = useSelector(selectActiveLoopRegion);
  const [width, onLayout] = useLayoutWidth();
  const zoom = useZoomedView(track.clips);
  const {view, zoomBy} = zoom;
  const scale = createViewScale(view, width);
  const pinchedFrame = useGestureValue();

  const drag = useRegionDrag({region: selection, scale, onChange: onSelect});
  const tap = createTap(({x}) => {
    onSelect(null);
    dispatch(seekTo(Math.round(scale.invert(x))));
  });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({focalX}) => pinchedFrame.set(scale.invert(focalX)))
    .onChange(({scaleChange, focalX}) =>
      zoomBy({
        factor: scaleChange,
        focusFrame: pinchedFrame.get(),
        focusFraction: focalX / width,
      }),
    );

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="smallLabel" numberOfLines={1} style={styles.fill}>
          {track.name}
        </Text>
        <PlayheadTime variant="smallLabel" />
      </Row>
      <Ruler view={view} />
      <GestureDetector gesture={Gesture.Race(pinch, drag, tap)}>
        <View
          accessible
          role="img"
          aria-label={`Waveform of ${track.name}`}
          collapsable={false}
          onLayout={onLayout}
          style={styles.waveform}>
          <Waveform
            clips={track.clips}
            view={view}
            width={width}
            color="accentLight"
          />
          {selection && (
            <RegionOverlay
              kind="selection"
              region={selection}
              view={view}
              hasHandles
            />
          )}
          <Playhead view={view} width={width} />
        </View>
      </GestureDetector>
      {loopRegion && (
        <MarkerStrip kind="loop" region={loopRegion} view={view} />
      )}
      <ZoomControls {...zoom} selection={selection} />
    </Card>
  );
};

export default EditorWaveform;
