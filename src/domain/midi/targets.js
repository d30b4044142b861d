import range from 'lodash/range';
import {SLOT_COUNT} from '../chain';
import {EFFECTS} from '../effects';
import {LANE_COUNT} from '../looper';
import {isKnobParam} from '../paramsSchema';
import {FAVORITE_SLOTS} from '../presets';

const LANE_ACTIONS = [
  {suffix: 'record', title: 'record, play, overdub', action: 'advanceLane'},
  {suffix: 'play', title: 'play or stop', action: 'toggleLanePlayback'},
  {suffix: 'mute', title: 'mute', action: 'toggleLaneMute'},
  {suffix: 'undo', title: 'undo', action: 'undoLane'},
  {suffix: 'clear', title: 'clear', action: 'clearLane'},
];

const listLaneTargets = index =>
  LANE_ACTIONS.map(({suffix, title, action}) => ({
    id: `looper:${index + 1}:${suffix}`,
    title: `Lane ${index + 1} ${title}`,
    action,
    argument: index,
  }));

const listKnobTargets = effect =>
  Object.entries(effect.params)
    .filter(([, definition]) => isKnobParam(definition))
    .map(([name, definition]) => ({
      id: `knob:${effect.id}:${name}`,
      title: [
        effect.name,
        definition.band && `band ${definition.band}`,
        definition.label,
      ]
        .filter(Boolean)
        .join(' '),
      knob: {effectType: effect.id, name, definition},
    }));

/**
 * What a mapping can control. A target is a switch, with an `action` and its `argument`, or a
 * `knob`. Mappings store the `id`.
 */
export const MIDI_TARGET_GROUPS = [
  {
    title: 'Presets',
    targets: [
      ...FAVORITE_SLOTS.map(slot => ({
        id: `favorite:${slot}`,
        title: `Favorite ${slot}`,
        action: 'recallFavorite',
        argument: slot,
      })),
      {
        id: 'preset:next',
        title: 'Next preset',
        action: 'stepPreset',
        argument: 1,
      },
      {
        id: 'preset:previous',
        title: 'Previous preset',
        action: 'stepPreset',
        argument: -1,
      },
    ],
  },
  {
    title: 'Chain',
    targets: [
      ...range(SLOT_COUNT).map(index => ({
        id: `slot:${index + 1}:bypass`,
        title: `Slot ${index + 1} bypass`,
        action: 'toggleBypass',
        argument: index,
      })),
      {id: 'monitor', title: 'Monitor', action: 'toggleMonitor'},
    ],
  },
  {
    title: 'Transport',
    targets: [
      {id: 'transport:record', title: 'Record', action: 'toggleRecording'},
      {id: 'transport:play', title: 'Play or stop', action: 'togglePlayback'},
      {id: 'transport:stop', title: 'Stop', action: 'stopTransport'},
      {
        id: 'transport:start',
        title: 'Return to start',
        action: 'returnToStart',
      },
      {id: 'metronome', title: 'Metronome', action: 'toggleMetronome'},
    ],
  },
  {
    title: 'Looper',
    targets: [
      {
        id: 'looper:all',
        title: 'All lanes play or stop',
        action: 'toggleLooperPlayback',
      },
      ...range(LANE_COUNT).flatMap(listLaneTargets),
    ],
  },
  ...EFFECTS.map(effect => ({
    title: effect.name,
    targets: listKnobTargets(effect),
  })),
];

const TARGETS_BY_ID = new Map(
  MIDI_TARGET_GROUPS.flatMap(group => group.targets).map(target => [
    target.id,
    target,
  ]),
);

export const getMidiTarget = targetId => TARGETS_BY_ID.get(targetId);
