import {useSelector} from 'react-redux';
import {Card, InlineNotice, Row, Screen} from '../../components/common';
import ChainPanel from '../../components/feature/chain/ChainPanel';
import AudioFaultNotice from '../../components/feature/live/AudioFaultNotice';
import InputMeter from '../../components/feature/live/InputMeter';
import LatencyChip from '../../components/feature/live/LatencyChip';
import LiveFavorites from '../../components/feature/live/LiveFavorites';
import MonitorButton from '../../components/feature/live/MonitorButton';
import {selectOutputWarning} from '../../components/feature/live/outputWarnings';
import SongKeyChip from '../../components/feature/live/SongKeyChip';
import SoundCheckButton from '../../components/feature/live/SoundCheckButton';
import TrackMonitorNotice from '../../components/feature/live/TrackMonitorNotice';
import Tuner from '../../components/feature/live/Tuner';
import PresetStepper from '../../components/feature/presets/PresetStepper';
import {selectHasInput} from '../../stores/slices/audio/selectors';
import styles from './Live.style';

const LiveScreen = () => {
  const hasInput = useSelector(selectHasInput);
  const outputWarning = useSelector(selectOutputWarning);

  return (
    <Screen
      title="Emberlark"
      headerRight={
        <>
          <SongKeyChip />
          <LatencyChip />
        </>
      }
      footer={
        <>
          <LiveFavorites />
          <Row style={styles.actions}>
            <MonitorButton style={styles.action} />
            <SoundCheckButton style={styles.action} />
          </Row>
        </>
      }>
      <AudioFaultNotice />
      <TrackMonitorNotice />
      {hasInput && outputWarning && (
        <InlineNotice
          icon={outputWarning.icon}
          message={outputWarning.summary}
        />
      )}
      <Card style={styles.input}>
        <Tuner />
        <InputMeter />
      </Card>
      <PresetStepper />
      <ChainPanel />
    </Screen>
  );
};

export default LiveScreen;
