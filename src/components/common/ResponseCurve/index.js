import {scaleLinear, scaleLog} from 'd3-scale';
import {area, line} from 'd3-shape';
import {Fragment} from 'react';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import useFrequencyResponse, {
  RESPONSE_FREQUENCIES_HZ,
} from '../../../hooks/useFrequencyResponse';
import useLayoutWidth from '../../../hooks/useLayoutWidth';
import AxisLabel from '../AxisLabel';

const AXIS_HEIGHT = 18;
const GRID_LINES = [
  {frequencyHz: 100, title: '100'},
  {frequencyHz: 1000, title: '1k'},
  {frequencyHz: 10000, title: '10k'},
];

/**
 * Draws the response that the core reports for `effectType` ('eq' or 'micModel') at `params`.
 * Null `params` draw a flat line.
 */
const ResponseCurve = ({
  label,
  effectType,
  params,
  rangeDb = 18,
  height = 130,
  markerHz,
}) => {
  const [width, onLayout] = useLayoutWidth();
  const gainsDb = useFrequencyResponse(effectType, params);

  const plotHeight = height - AXIS_HEIGHT;
  const getX = scaleLog(
    [RESPONSE_FREQUENCIES_HZ[0], RESPONSE_FREQUENCIES_HZ.at(-1)],
    [0, width],
  );
  const getY = scaleLinear([-rangeDb, rangeDb], [plotHeight, 2]).clamp(true);
  const getPointX = (_, index) => getX(RESPONSE_FREQUENCIES_HZ[index]);

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width="100%" height={height}>
        {GRID_LINES.map(({frequencyHz, title}) => (
          <Fragment key={title}>
            <Line
              x1={getX(frequencyHz)}
              x2={getX(frequencyHz)}
              y2={plotHeight}
              stroke={colors.controlBorder}
            />
            <AxisLabel x={getX(frequencyHz)} y={height - 3}>
              {title}
            </AxisLabel>
          </Fragment>
        ))}
        <Line
          x2={width}
          y1={getY(0)}
          y2={getY(0)}
          stroke={colors.controlBorder}
        />
        <Path
          d={area(getPointX, plotHeight, getY)(gainsDb)}
          fill={colors.accentLight}
          fillOpacity={0.14}
        />
        {markerHz !== undefined && (
          <Line
            x1={getX(markerHz)}
            x2={getX(markerHz)}
            y2={plotHeight}
            stroke={colors.accentPale}
            strokeDasharray="3 4"
          />
        )}
        <Path
          d={line(getPointX, getY)(gainsDb)}
          fill="none"
          stroke={colors.accentLight}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default ResponseCurve;
