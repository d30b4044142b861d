import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatTime} from '../../../../domain/recorder/timeline';
import {
  selectPositionFrame,
  selectSampleRate,
} from '../../../../stores/slices/recorder/selectors';
import {IconButton, Row, Slider, Text} from '../../../common';
import styles from './style';

const ZOOM_FACTOR = 2;

/** The buttons zoom about the selection, or else about the playhead. */
const ZoomControls = ({view, maxStartFrame, scrollTo, zoomBy, selection}) => {
  const sampleRate = useSelector(selectSampleRate);
  const positionFrame = useSelector(selectPositionFrame);
  const isZoomed = maxStartFrame > 0;
  const focusFrame = selection
    ? (selection.startFrame + selection.endFrame) / 2
    : positionFrame;
  const zoomAboutFocus = factor =>
    zoomBy({factor, focusFrame, focusFraction: 0.5});

  return (
    <Row style={styles.zoomControls}>
      <View style={styles.fill}>
        {isZoomed ? (
          <Slider
            definition={{
              label: 'Scroll',
              min: 0,
              max: maxStartFrame / sampleRate,
              step: 0.01,
            }}
            value={view.startFrame / sampleRate}
            valueText={formatTime(view.startFrame / sampleRate, 1)}
            onChange={timeSec => scrollTo(timeSec * sampleRate)}
          />
        ) : (
          <Text variant="caption">Drag to select. Pinch to zoom.</Text>
        )}
      </View>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={!isZoomed}
        onPress={() => zoomAboutFocus(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        onPress={() => zoomAboutFocus(ZOOM_FACTOR)}
      />
    </Row>
  );
};

export default ZoomControls;
