import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {selectMissingFilePaths} from '../../../../stores/slices/recorder/selectors';
import {Card, Icon, Row, Text, Touchable} from '../../../common';
import Playhead from '../../timeline/Playhead';
import Waveform from '../../timeline/Waveform';
import styles from './style';

/**
 * The card of a track or of the backing track. `renderOverlay(width)` draws over the waveform, and
 * `children` follow it.
 */
const Lane = ({
  name,
  summary,
  leading,
  trailing,
  clips,
  view,
  color,
  isSilenced,
  isExpanded,
  onToggleExpanded,
  renderOverlay,
  children,
}) => {
  const [width, onLayout] = useLayoutWidth();
  const hasMissingFile = useSelector(state =>
    selectMissingFilePaths(state).some(filePath =>
      clips.some(clip => clip.filePath === filePath),
    ),
  );
  const caption = hasMissingFile ? 'Audio file missing' : summary;

  return (
    <Card
      role="group"
      aria-label={name}
      isActive={isExpanded}
      style={styles.card}>
      <Row style={styles.header}>
        {leading}
        <Touchable
          label={`${name}, ${caption}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={styles.title}>
          <Row style={styles.nameRow}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="textMuted"
            />
          </Row>
          <Text
            variant="caption"
            color={hasMissingFile && 'danger'}
            numberOfLines={1}>
            {caption}
          </Text>
        </Touchable>
        {trailing}
      </Row>
      <View onLayout={onLayout} style={styles.timeline}>
        <View style={[styles.waveform, isSilenced && styles.silenced]}>
          <Waveform clips={clips} view={view} width={width} color={color} />
        </View>
        {renderOverlay?.(width)}
        <Playhead view={view} width={width} />
      </View>
      {children}
    </Card>
  );
};

export default Lane;
