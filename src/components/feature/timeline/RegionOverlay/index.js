import {View} from 'react-native';
import {createViewScale} from '../../../../domain/recorder/timeline';
import styles from './style';

/** Tints the part of its parent that `region` covers. `kind` is a key of style.js. */
const RegionOverlay = ({kind, region, view, hasHandles}) => {
  const scale = createViewScale(view, 100);
  const left = scale(region.startFrame);
  const width = scale(region.endFrame) - left;
  return width > 0 ? (
    <View
      style={[
        styles.overlay,
        styles[kind],
        {left: `${left}%`, width: `${width}%`},
      ]}>
      {hasHandles && region.startFrame >= view.startFrame && (
        <View style={[styles.handle, styles.startHandle]} />
      )}
      {hasHandles && region.endFrame <= view.endFrame && (
        <View style={[styles.handle, styles.endHandle]} />
      )}
    </View>
  ) : null;
};

export default RegionOverlay;
