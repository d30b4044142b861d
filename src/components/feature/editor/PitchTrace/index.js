import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import range from 'lodash/range';
import {Fragment, useState} from 'react';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {colors} from '../../../../constants/theme';
import {convertHzToMidi, formatMidiNote} from '../../../../domain/music';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {AxisLabel, Row, Text} from '../../../common';
import styles from './style';

const HEIGHT = 124;
const LABEL_WIDTH = 30;
// Three seconds of level events.
const POINT_COUNT = 90;
const MAX_GRID_LINE_COUNT = 5;
const IDLE_MIDI_NOTE = 60;

const convertToNote = pitchHz =>
  pitchHz > 0 ? convertHzToMidi(pitchHz) : null;

const getNoteRange = notes => {
  const shownNotes = notes.length > 0 ? notes : [IDLE_MIDI_NOTE];
  return [
    Math.round(Math.min(...shownNotes)) - 1,
    Math.round(Math.max(...shownNotes)) + 1,
  ];
};

/** The last three seconds of sung pitch, and of the pitch that the effect puts out. */
const PitchTrace = ({meterIndex, outputTitle}) => {
  const [width, onLayout] = useLayoutWidth();
  const [points, setPoints] = useState(() =>
    Array(POINT_COUNT).fill([null, null]),
  );
  useAudioEvent('level', ({slotMeters}) => {
    const {inputPitchHz, outputPitchHz} = slotMeters[meterIndex];
    setPoints(previous => [
      ...previous.slice(1),
      [inputPitchHz, outputPitchHz].map(convertToNote),
    ]);
  });

  const voicedNotes = points.flat().filter(Boolean);
  const [lowNote, highNote] = getNoteRange(voicedNotes);
  const gridNotes = range(
    lowNote,
    highNote + 1,
    Math.ceil((highNote - lowNote) / MAX_GRID_LINE_COUNT),
  );
  const getX = scaleLinear([0, POINT_COUNT - 1], [LABEL_WIDTH, width]);
  const getY = scaleLinear([lowNote, highNote], [HEIGHT - 10, 10]);
  const drawLine = line((_, index) => getX(index), getY).defined(Boolean);

  return (
    <View
      accessible
      role="img"
      aria-label={`Your pitch and the ${outputTitle.toLowerCase()} pitch`}
      onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        {gridNotes.map(note => (
          <Fragment key={note}>
            <Line
              x1={LABEL_WIDTH}
              x2={width}
              y1={getY(note)}
              y2={getY(note)}
              stroke={colors.border}
            />
            <AxisLabel x={0} y={getY(note) + 4} textAnchor="start">
              {formatMidiNote(note)}
            </AxisLabel>
          </Fragment>
        ))}
        <Path
          d={drawLine(points.map(([input]) => input)) ?? ''}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d={drawLine(points.map(([, output]) => output)) ?? ''}
          fill="none"
          stroke={colors.accentLight}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <Row style={styles.legend}>
        <Text variant="caption">— You</Text>
        <Text variant="caption" color="accentLight">
          — {outputTitle}
        </Text>
        {voicedNotes.length === 0 && (
          <Text variant="caption" style={styles.hint}>
            Sing to see it
          </Text>
        )}
      </Row>
    </View>
  );
};

export default PitchTrace;
