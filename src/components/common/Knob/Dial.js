import {arc} from 'd3-shape';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {colors} from '../../../constants/theme';

const SIZE = 68;
const RADIUS = SIZE / 2;
const SWEEP_RADIANS = 1.5 * Math.PI;

const drawArc = arc()
  .innerRadius(RADIUS - 6)
  .outerRadius(RADIUS - 1)
  .cornerRadius(3);

const getAngleRadians = position => (position - 0.5) * SWEEP_RADIANS;

const createArcPath = (fromPosition, toPosition) =>
  drawArc({
    startAngle: getAngleRadians(fromPosition),
    endAngle: getAngleRadians(toPosition),
  });

const TRACK_PATH = createArcPath(0, 1);

const Dial = ({position, originPosition}) => {
  const x = Math.sin(getAngleRadians(position));
  const y = -Math.cos(getAngleRadians(position));
  return (
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
      <Path d={TRACK_PATH} fill={colors.controlBorder} />
      <Path
        d={createArcPath(originPosition, position)}
        fill={colors.accentLight}
      />
      <Circle r={21} fill={colors.raised} stroke={colors.controlBorder} />
      <Line
        x1={9 * x}
        y1={9 * y}
        x2={17 * x}
        y2={17 * y}
        stroke={colors.heading}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default Dial;
