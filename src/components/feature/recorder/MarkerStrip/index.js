import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';
import {
  createViewScale,
  formatTime,
  getMarkerStepFrameCount,
} from '../../../../domain/recorder/timeline';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {projectChanged} from '../../../../stores/slices/recorder';
import {
  selectIsRecording,
  selectSampleRate,
} from '../../../../stores/slices/recorder/selectors';
import {Icon, Row, Sheet, Text} from '../../../common';
import {createTap} from '../../timeline/gestures';
import RegionFields from '../../timeline/RegionFields';
import RegionOverlay from '../../timeline/RegionOverlay';
import useRegionDrag from '../../timeline/useRegionDrag';
import {MARKERS} from '../markers';
import styles from './style';

const DECIMAL_COUNT = 1;
const ACTIVATION_ACTIONS = [{name: 'activate'}];

/** The loop or punch markers. A drag moves them, and a tap opens their exact times. */
const MarkerStrip = ({kind, region, view}) => {
  const dispatch = useDispatch();
  const {title, regionField, edgeNames, description} = MARKERS[kind];
  const sampleRate = useSelector(selectSampleRate);
  const isRecording = useSelector(selectIsRecording);
  const [width, onLayout] = useLayoutWidth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const setRegion = nextRegion =>
    dispatch(projectChanged({[regionField]: nextRegion}));
  const openSheet = () => setIsSheetOpen(!isRecording);
  const drag = useRegionDrag({
    region,
    scale: createViewScale(view, width),
    stepFrameCount: getMarkerStepFrameCount(sampleRate),
    onChange: setRegion,
  }).enabled(!isRecording);
  const [startTime, endTime] = [region.startFrame, region.endFrame].map(frame =>
    formatTime(frame / sampleRate, DECIMAL_COUNT),
  );
  const summary = `${title} ${startTime} to ${endTime}`;

  return (
    <>
      <GestureDetector gesture={Gesture.Race(drag, createTap(openSheet))}>
        <View
          accessible
          role="button"
          aria-label={summary}
          aria-disabled={isRecording}
          accessibilityActions={ACTIVATION_ACTIONS}
          onAccessibilityAction={openSheet}
          collapsable={false}
          onLayout={onLayout}
          style={styles.strip}>
          <View style={styles.track}>
            <RegionOverlay kind={kind} region={region} view={view} hasHandles />
          </View>
          <Row style={styles.summary}>
            <Text variant="caption">{summary}</Text>
            <Icon name="pencil" size={12} color="textMuted" />
          </Row>
        </View>
      </GestureDetector>
      <Sheet
        isOpen={isSheetOpen}
        title={`${title} markers`}
        onClose={() => setIsSheetOpen(false)}>
        <Text color="textMuted">{description}</Text>
        <RegionFields
          edgeNames={edgeNames}
          region={region}
          decimalCount={DECIMAL_COUNT}
          onChange={setRegion}
        />
      </Sheet>
    </>
  );
};

export default MarkerStrip;
