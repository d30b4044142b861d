import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {gradients} from '../../../constants/theme';

const [INNER_COLOR, OUTER_COLOR] = gradients.glow;

const Glow = () => {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 260"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={100}
          cy={-25}
          r={150}>
          <Stop offset={0.15} stopColor={INNER_COLOR} stopOpacity={0.42} />
          <Stop offset={0.5} stopColor={OUTER_COLOR} stopOpacity={0.15} />
          <Stop offset={1} stopColor={OUTER_COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={260} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default memo(Glow);
