import uniq from 'lodash/uniq';
import {memo, useId} from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import {colors} from '../../../../constants/theme';
import artwork from '../../../../resource/micDrawings.json';

const CANVAS_WIDTH = 64;
const CANVAS_HEIGHT = 96;
const TEXTURE_TILE_SIZE = 3;

const TEXTURES = {
  mesh: {d: 'M0 0L3 3M3 0L0 3', strokeWidth: 0.7},
  slots: {d: 'M0 1.5H3', strokeWidth: 1.5},
};

const listUsed = (parts, field) =>
  uniq(parts.map(part => part[field]).filter(Boolean));

const Shape = ({part: {rect, path}, ...paint}) => {
  if (path) {
    return <Path d={path} {...paint} />;
  }
  const [x, y, width, height, rx] = rect;
  return <Rect {...{x, y, width, height, rx}} {...paint} />;
};

const Part = ({part, getPaintUrl}) =>
  part.stroke ? (
    <Shape
      part={part}
      fill="none"
      stroke={artwork.materials[part.stroke].base}
      strokeWidth={part.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ) : (
    <>
      <Shape part={part} fill={getPaintUrl(part.fill)} />
      {part.texture && <Shape part={part} fill={getPaintUrl(part.texture)} />}
    </>
  );

/** Draws a model from its parts in micDrawings.json, each shaded like a cylinder lit from the left. */
const MicDrawing = ({micModelId, height}) => {
  // Paint IDs must be unique among all the drawings on screen.
  const idPrefix = useId();
  const {parts, tiltDeg = 0} = artwork.drawings[micModelId];
  const getPaintUrl = name => `url(#${idPrefix}${name})`;

  return (
    <Svg
      aria-hidden
      width={(height * CANVAS_WIDTH) / CANVAS_HEIGHT}
      height={height}
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
      <Defs>
        {listUsed(parts, 'fill').map(name => {
          const {highlight, base, shade} = artwork.materials[name];
          return (
            <LinearGradient key={name} id={idPrefix + name}>
              <Stop offset={0} stopColor={base} />
              <Stop offset={0.25} stopColor={highlight} />
              <Stop offset={0.6} stopColor={base} />
              <Stop offset={1} stopColor={shade} />
            </LinearGradient>
          );
        })}
        {listUsed(parts, 'texture').map(name => (
          <Pattern
            key={name}
            id={idPrefix + name}
            width={TEXTURE_TILE_SIZE}
            height={TEXTURE_TILE_SIZE}
            patternUnits="userSpaceOnUse">
            <Path
              {...TEXTURES[name]}
              stroke={colors.background}
              strokeOpacity={0.6}
            />
          </Pattern>
        ))}
      </Defs>
      <G
        transform={`rotate(${tiltDeg} ${CANVAS_WIDTH / 2} ${CANVAS_HEIGHT / 2})`}>
        {parts.map((part, index) => (
          <Part key={index} part={part} getPaintUrl={getPaintUrl} />
        ))}
      </G>
    </Svg>
  );
};

export default memo(MicDrawing);
