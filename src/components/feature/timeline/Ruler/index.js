import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';
import {
  createViewScale,
  formatTime,
  listTicks,
} from '../../../../domain/recorder/timeline';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {
  selectIsRecording,
  selectSampleRate,
} from '../../../../stores/slices/recorder/selectors';
import {seekTo} from '../../../../stores/slices/recorder/transportThunks';
import {Text} from '../../../common';
import {createAdjustableProps} from '../../../common/core/accessibility';
import {createHorizontalPan, createTap} from '../gestures';
import Playhead from '../Playhead';
import usePlayheadValue from '../usePlayheadValue';
import styles from './style';

const TICK_SPACING_POINTS = 56;
const CHARACTER_WIDTH_POINTS = 8;

/** The time axis. A tap or a drag moves the playhead. */
const Ruler = ({view}) => {
  const dispatch = useDispatch();
  const sampleRate = useSelector(selectSampleRate);
  const isRecording = useSelector(selectIsRecording);
  const positionSec = usePlayheadValue(frame => Math.floor(frame / sampleRate));
  const [width, onLayout] = useLayoutWidth();

  const scale = createViewScale(view, width);
  const ticks = listTicks(view, {
    sampleRate,
    maxCount: width / TICK_SPACING_POINTS,
  });
  const seekToTouch = ({x}) =>
    !isRecording && dispatch(seekTo(Math.round(scale.invert(x))));
  const gesture = Gesture.Race(
    createHorizontalPan().onUpdate(seekToTouch),
    createTap(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={onLayout}
        style={styles.ruler}
        {...createAdjustableProps({
          definition: {
            label: 'Playhead',
            min: Math.floor(view.startFrame / sampleRate),
            max: Math.floor(view.endFrame / sampleRate),
            step: 1,
          },
          value: positionSec,
          valueText: formatTime(positionSec),
          disabled: isRecording,
          onChange: timeSec => dispatch(seekTo(timeSec * sampleRate)),
        })}>
        {ticks.map(({frame, label}) => (
          <View key={label} style={[styles.tick, {left: scale(frame)}]}>
            {scale(frame) + label.length * CHARACTER_WIDTH_POINTS <= width && (
              <Text variant="caption" maxFontSizeMultiplier={1}>
                {label}
              </Text>
            )}
          </View>
        ))}
        <Playhead view={view} width={width} />
      </View>
    </GestureDetector>
  );
};

export default Ruler;
