import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ChoiceGroup, Row, Screen} from '../../components/common';
import AudioFaultNotice from '../../components/feature/live/AudioFaultNotice';
import MetronomePanel from '../../components/feature/tools/MetronomePanel';
import TapTempoButton from '../../components/feature/tools/TapTempoButton';
import WarmUpPanel from '../../components/feature/tools/WarmUpPanel';
import {
  selectIsMetronomeOn,
  selectIsWarmUpOn,
} from '../../stores/slices/tools/selectors';
import {toggleMetronome, toggleWarmUp} from '../../stores/slices/tools/thunks';
import styles from './Tools.style';

const TOOL_OPTIONS = [
  {value: 'metronome', title: 'Metronome'},
  {value: 'warm-up', title: 'Warm-ups'},
];

const ToolsScreen = () => {
  const dispatch = useDispatch();
  const [tool, setTool] = useState('metronome');
  const isMetronome = tool === 'metronome';
  const isOn = useSelector(
    isMetronome ? selectIsMetronomeOn : selectIsWarmUpOn,
  );
  const hasStreamFault = useSelector(state => Boolean(state.audio.streamFault));
  const actionTitle = isOn ? 'Stop' : 'Start';

  return (
    <Screen
      title="Tools"
      headerRight={
        <ChoiceGroup
          label="Tool"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={setTool}
        />
      }
      footer={
        <Row>
          {isMetronome && <TapTempoButton style={styles.action} />}
          <Button
            variant="primary"
            icon={isOn ? 'stop' : 'play'}
            title={actionTitle}
            label={`${actionTitle} ${tool}`}
            onPress={() =>
              dispatch(isMetronome ? toggleMetronome() : toggleWarmUp())
            }
            style={styles.action}
          />
        </Row>
      }>
      {/* The metronome needs no microphone. */}
      {(hasStreamFault || !isMetronome) && <AudioFaultNotice />}
      {isMetronome ? <MetronomePanel /> : <WarmUpPanel />}
    </Screen>
  );
};

export default ToolsScreen;
