import memoize from 'lodash/memoize';
import {createMidiParser} from '../../../domain/midi/parser';
import {
  detectKindFromSecondPress,
  getControlKey,
  isPress,
} from '../../../domain/midi/pedals';
import {getMidiTarget} from '../../../domain/midi/targets';
import {addCleanup, observeState, reportFailure} from '../../lifecycle';
import {createLearnSession} from './createLearnSession';
import {createTargetDriver} from './createTargetDriver';
import {finishLearn, loadMappings, saveMapping} from './thunks';
import {midiDevicesChanged, selectMappingForControl} from '.';

export const startMidi =
  () =>
  async (dispatch, getState, {audio}) => {
    const targetDriver = createTargetDriver(dispatch);
    // One parser for each device ID, because running status belongs to a device.
    const getDeviceParser = memoize(createMidiParser);
    const lastValuesByControl = new Map();
    // A mapping keeps its null pedalKind in the state until the detected kind has been saved.
    const detectedMappings = new WeakSet();
    let learnSession = null;

    const setLearnTarget = targetId => {
      learnSession?.stopListening();
      learnSession =
        targetId &&
        createLearnSession(getMidiTarget(targetId), (control, pedalKind) =>
          dispatch(finishLearn(control, pedalKind)),
        );
    };

    const applyMapping = (mapping, value, previousValue) => {
      const target = getMidiTarget(mapping.target);
      if (target.knob) {
        targetDriver.turnKnob(target.knob, value);
        return;
      }
      if (isPress(mapping.pedalKind, value, previousValue)) {
        targetDriver.pressSwitch(target);
      }
      if (
        mapping.pedalKind === null &&
        previousValue !== undefined &&
        !detectedMappings.has(mapping)
      ) {
        detectedMappings.add(mapping);
        dispatch(
          saveMapping({
            ...mapping,
            pedalKind: detectKindFromSecondPress(previousValue, value),
          }),
        );
      }
    };

    const handleEvent = event => {
      const previousValue = lastValuesByControl.get(getControlKey(event));
      lastValuesByControl.set(getControlKey(event), event.value);
      const mapping = selectMappingForControl(getState(), event);
      if (learnSession) {
        learnSession.handleEvent(event);
      } else if (mapping) {
        applyMapping(mapping, event.value, previousValue);
      }
    };

    const handlePacket = ({deviceId, bytes}) => {
      getDeviceParser(deviceId)(bytes).forEach(handleEvent);
      // Android suspends JavaScript timers off screen, which would hold back a knob's last value.
      if (!getState().audio.isForeground) {
        targetDriver.flushPending();
      }
    };

    // A replugged device starts with its switches reset.
    const handleDevicesChange = ({devices}) => {
      lastValuesByControl.clear();
      dispatch(midiDevicesChanged(devices));
    };

    await dispatch(
      reportFailure('Your MIDI mappings could not be read.', () =>
        dispatch(loadMappings()),
      ),
    );
    dispatch(observeState(state => state.midi.learnTargetId, setLearnTarget));
    dispatch(
      addCleanup(
        audio.on('midi', handlePacket),
        audio.on('midiDevicesChanged', handleDevicesChange),
        targetDriver.cancelPending,
        () => setLearnTarget(null),
      ),
    );
    dispatch(midiDevicesChanged(await audio.listMidiDevices()));
  };
