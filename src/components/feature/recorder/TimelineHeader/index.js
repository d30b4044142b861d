import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatTime} from '../../../../domain/recorder/timeline';
import {
  selectActiveLoopRegion,
  selectActivePunchRegion,
  selectEndFrame,
  selectProject,
  selectSampleRate,
} from '../../../../stores/slices/recorder/selectors';
import {Card, Row, Text} from '../../../common';
import MonitorButton from '../../live/MonitorButton';
import PlayheadTime from '../../timeline/PlayheadTime';
import Ruler from '../../timeline/Ruler';
import HistoryButtons from '../HistoryButtons';
import MarkerStrip from '../MarkerStrip';
import styles from './style';

/** The clock, the ruler and the markers, which stay in view above the lanes. */
const TimelineHeader = ({view}) => {
  const name = useSelector(state => selectProject(state).name);
  const durationSec = useSelector(
    state => selectEndFrame(state) / selectSampleRate(state),
  );
  const loopRegion = useSelector(selectActiveLoopRegion);
  const punchRegion = useSelector(selectActivePunchRegion);

  return (
    <Card style={styles.card}>
      <Row style={styles.status}>
        <View style={styles.clock}>
          <PlayheadTime variant="title" />
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {durationSec > 0 ? `${name} · ${formatTime(durationSec)}` : name}
          </Text>
        </View>
        <HistoryButtons />
        <MonitorButton isCompact />
      </Row>
      <Ruler view={view} />
      {loopRegion && (
        <MarkerStrip kind="loop" region={loopRegion} view={view} />
      )}
      {punchRegion && (
        <MarkerStrip kind="punch" region={punchRegion} view={view} />
      )}
    </Card>
  );
};

export default TimelineHeader;
