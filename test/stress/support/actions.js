import path from 'node:path';
import xor from 'lodash/xor';
import {writeWavFile} from '../../../dev/samples/wavFile';
import {EFFECTS} from '../../../src/domain/effects';
import {MIC_MODELS} from '../../../src/domain/mics';
import {MIDI_TARGET_GROUPS} from '../../../src/domain/midi/targets';
import {ALL_PRODUCT_IDS} from '../../../src/domain/products';
import {hasClips} from '../../../src/domain/recorder/project';
import {BUFFER_FRAME_COUNTS} from '../../../src/domain/settings';
import {chainEdited} from '../../../src/stores/actions';
import {
  buyProduct,
  restorePurchases,
} from '../../../src/stores/slices/entitlements/thunks';
import {setSoundCheck} from '../../../src/stores/slices/live/thunks';
import * as looperThunks from '../../../src/stores/slices/looper/thunks';
import {saveMapping} from '../../../src/stores/slices/midi/thunks';
import {
  selectPresets,
  selectUserPresets,
} from '../../../src/stores/slices/presets/selectors';
import * as presetThunks from '../../../src/stores/slices/presets/thunks';
import {
  jobCancelled,
  projectChanged,
  recorderStateChanged,
  trackChanged,
} from '../../../src/stores/slices/recorder';
import * as editThunks from '../../../src/stores/slices/recorder/editThunks';
import {exportMix} from '../../../src/stores/slices/recorder/exportThunks';
import {freezeTrack} from '../../../src/stores/slices/recorder/freezing';
import {importBackingTrack} from '../../../src/stores/slices/recorder/importThunks';
import * as projectThunks from '../../../src/stores/slices/recorder/projectThunks';
import {selectProject} from '../../../src/stores/slices/recorder/selectors';
import * as trackThunks from '../../../src/stores/slices/recorder/trackThunks';
import * as transportThunks from '../../../src/stores/slices/recorder/transportThunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {
  toggleMetronome,
  toggleWarmUp,
} from '../../../src/stores/slices/tools/thunks';
import {convertPathToFileUri} from '../../../src/utils/fileUri';
import {createNoise, createSine} from '../../support/signals';

// An action takes the session with `pick(items)`, a seeded random choice, and `track`, a random track.

const INDEXES = [0, 1, 2, 3];
const NAMES = ['Warm', 'warm', "'; --", '声'];
// A fault is switched off more often than on, so that most steps can record.
const FAULT_STATES = [true, false, false];
const REGIONS = [
  {startFrame: 0, endFrame: 6000},
  {startFrame: 3000, endFrame: 30000},
  {startFrame: 20000, endFrame: 90000},
];
const MIDI_TARGETS = MIDI_TARGET_GROUPS.flatMap(group => group.targets);

const LIVE_ACTIONS = {
  loadPreset: ({dispatch, getState, pick}) =>
    dispatch(presetThunks.loadPreset(pick(selectPresets(getState())))),
  savePreset: ({dispatch, pick}) =>
    dispatch(presetThunks.savePreset(pick(NAMES))),
  changePreset: ({dispatch, getState, pick}) => {
    const preset = pick(selectUserPresets(getState()));
    return (
      preset &&
      dispatch(
        pick([
          presetThunks.deletePreset(preset.id),
          presetThunks.renamePreset(preset, pick(NAMES)),
          presetThunks.assignFavorite({
            slot: pick(INDEXES) + 1,
            presetId: preset.id,
          }),
        ]),
      )
    );
  },
  editChain: ({dispatch, pick, track}) =>
    dispatch(
      chainEdited({
        trackId: pick([undefined, track.id]),
        edit: pick([
          {
            type: 'setEffect',
            index: pick(INDEXES),
            effectType: pick(EFFECTS).id,
          },
          {type: 'setMicModel', micModelId: pick(MIC_MODELS).id},
        ]),
      }),
    ),
  setSoundCheck: ({dispatch, pick}) =>
    dispatch(setSoundCheck(pick(['recording', 'looping', 'off']))),
  toggleTool: ({dispatch, pick}) =>
    dispatch(pick([toggleMetronome, toggleWarmUp])()),
  changeSetting: ({dispatch, pick}) =>
    dispatch(
      settingsChanged(
        pick([
          {monitorOn: pick([true, false])},
          {bufferFrames: pick(BUFFER_FRAME_COUNTS)},
          {inputDeviceId: pick([null, 'builtInMic', 'usbInput'])},
          {outputDeviceId: pick([null, 'builtInSpeaker', 'headphones'])},
          {metronomeBpm: pick([97, 240]), beatsPerBar: pick([2, 3])},
        ]),
      ),
    ),
  sendMidi: async ({dispatch, phone, pick}) => {
    const {hardware} = phone;
    const number = pick(INDEXES);
    const bytes = [0xb0, number, 127, number, 0, pick(INDEXES), pick([0, 127])];
    await dispatch(
      saveMapping({
        id: `mapping-${number}`,
        message: 'cc',
        channel: 1,
        number,
        target: pick(MIDI_TARGETS).id,
        pedalKind: 'momentary',
      }),
    );
    hardware.sendMidi('pedal', bytes);
  },
  undoFromNotice: ({notices}) => notices.at(-1)?.onUndo?.(),
};

const LOOPER_ACTIONS = {
  advanceLane: ({dispatch, pick}) =>
    dispatch(looperThunks.advanceLane(pick(INDEXES))),
  pressLooperControl: ({dispatch, pick}) =>
    dispatch(pick(Object.values(looperThunks))(pick(INDEXES))),
};

const RECORDER_ACTIONS = {
  toggleRecording: ({dispatch}) => dispatch(transportThunks.toggleRecording()),
  pressTransportControl: ({dispatch, pick}) =>
    dispatch(
      pick([
        transportThunks.togglePlayback(),
        transportThunks.stopTransport(),
        transportThunks.seekTo(pick(REGIONS).startFrame),
        recorderStateChanged({isTabActive: pick([true, false])}),
        projectChanged({
          punchRegion: pick(REGIONS),
          isPunchEnabled: pick([true, false]),
        }),
        projectChanged({
          loopRegion: pick(REGIONS),
          isLoopEnabled: pick([true, false]),
        }),
      ]),
    ),
  changeTrack: ({dispatch, pick, track}) =>
    dispatch(
      pick([
        trackThunks.addTrack(),
        trackThunks.toggleArm(track.id),
        trackThunks.copyLiveChain(track.id),
        trackChanged({
          trackId: track.id,
          volume: pick([0.5, 1]),
          mute: !track.mute,
        }),
        track.index > 0
          ? trackThunks.deleteTrack(track.id)
          : editThunks.clearTrack(track.id),
      ]),
    ),
  editClips: ({dispatch, getState, pick, track}) => {
    const region = pick(REGIONS);
    const editClips = pick([
      editThunks.cutSelection,
      editThunks.deleteSelection,
      editThunks.normalizeSelection,
      editThunks.undoEdit,
      editThunks.redoEdit,
      getState().recorder.clipboard
        ? editThunks.pasteClipboard
        : editThunks.copySelection,
    ]);
    return dispatch(editClips({trackId: track.id, region, ...region}));
  },
  changeProject: ({dispatch, getState, pick, projectIds}) => {
    const projectId = selectProject(getState()).id;
    const deleteProject = () => {
      projectIds.delete(projectId);
      return projectThunks.deleteProject(projectId);
    };
    projectIds.add(projectId);
    return dispatch(
      pick([
        () => projectThunks.createProject(pick(NAMES)),
        () => projectThunks.openProject(pick([...projectIds])),
        deleteProject,
      ])(),
    );
  },
  freezeTrack: ({dispatch, track}) =>
    hasClips(track) && dispatch(freezeTrack(track.id)),
  exportMix: ({dispatch}) =>
    dispatch(exportMix('wav')).catch(error =>
      expect(error.code).toBe('nothingToExport'),
    ),
  importSong: ({dispatch, getState, phone}) => {
    if (getState().recorder.jobs.import) {
      return null;
    }
    const filePath = path.join(phone.installation.directory, 'Song.wav');
    writeWavFile(filePath, {
      channels: [createSine(), createNoise()],
      sampleRateHz: 44100,
    });
    return dispatch(
      importBackingTrack({uri: convertPathToFileUri(filePath), name: 'Song'}),
    );
  },
  cancelJob: ({dispatch, getState, pick}) =>
    dispatch(jobCancelled(pick(Object.keys(getState().recorder.jobs)))),
};

const PHONE_ACTIONS = {
  toggleAccessory: ({phone, pick}) => {
    const accessoryId = pick([
      'headphones',
      'usbInterface',
      'bluetoothHeadset',
    ]);
    phone.accessoryIds = xor(phone.accessoryIds, [accessoryId]);
    return phone.hardware.setAccessoryPlugged(
      accessoryId,
      phone.accessoryIds.includes(accessoryId),
    );
  },
  setCallActive: ({phone, pick}) =>
    phone.hardware.setCallActive(pick(FAULT_STATES)),
  setForeground: ({phone, pick}) => {
    phone.permissionStatuses.microphone =
      pick(FAULT_STATES) && pick(FAULT_STATES) ? 'blocked' : 'granted';
    return phone.setForeground(!pick(FAULT_STATES));
  },
  setDiskFull: ({phone, pick, setDiskFull}) => {
    const isDiskFull = pick(FAULT_STATES);
    setDiskFull(isDiskFull);
    phone.hardware.setFreeBytes(isDiskFull ? pick([0, null]) : null);
  },
  changeUnlocks: ({dispatch, phone, pick}) =>
    pick([
      phone.storeControls.refund,
      phone.storeControls.refundEverything,
      phone.storeControls.unlockEverything,
      phone.storeControls.unlockEverything,
      productId => dispatch(buyProduct(productId)),
      () => dispatch(restorePurchases()),
    ])(pick(ALL_PRODUCT_IDS)),
};

const ALL_ACTIONS = {
  ...LIVE_ACTIONS,
  ...LOOPER_ACTIONS,
  ...RECORDER_ACTIONS,
  ...PHONE_ACTIONS,
};

const WEIGHTS = {
  advanceLane: 8,
  toggleRecording: 8,
  pressLooperControl: 5,
  editClips: 4,
  changeTrack: 4,
  pressTransportControl: 4,
  sendMidi: 4,
  exportMix: 3,
  changeProject: 1,
  importSong: 1,
};
const DEFAULT_WEIGHT = 2;

/** Each action appears as often as its weight. */
export const ACTIONS = Object.values(ALL_ACTIONS).flatMap(action =>
  Array(WEIGHTS[action.name] ?? DEFAULT_WEIGHT).fill(action),
);
