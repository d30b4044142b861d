import {createSelector, createSlice} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import {getControlKey} from '../../../domain/midi/pedals';

const midiSlice = createSlice({
  name: 'midi',
  initialState: {
    devices: [],
    mappings: [],
    // The target that Learn is listening for.
    learnTargetId: null,
    // A learned mapping whose control is already mapped, until the user decides.
    conflictingMapping: null,
  },
  reducers: {
    midiDevicesChanged: (state, {payload}) => {
      state.devices = payload;
    },
    mappingsRead: (state, {payload}) => {
      state.mappings = payload;
    },
    learnStarted: (state, {payload: targetId}) => {
      state.learnTargetId = targetId;
    },
    learnConflictFound: (state, {payload: mapping}) => {
      state.conflictingMapping = mapping;
    },
    learnEnded: state => {
      state.learnTargetId = null;
      state.conflictingMapping = null;
    },
  },
});

export const {
  midiDevicesChanged,
  mappingsRead,
  learnStarted,
  learnConflictFound,
  learnEnded,
} = midiSlice.actions;

const selectMappingsByControl = createSelector(
  [state => state.midi.mappings],
  mappings => keyBy(mappings, getControlKey),
);

export const selectMappingForControl = (state, control) =>
  selectMappingsByControl(state)[getControlKey(control)];

export default midiSlice.reducer;
