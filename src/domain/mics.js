import mapValues from 'lodash/mapValues';
import micModels from '../resource/mics.json';
import sourceMics from '../resource/sourceMics.json';
import {convertGainToDb} from '../utils/decibels';
import {createParamsSchema} from './paramsSchema';

const SPEED_OF_SOUND_CM_PER_SEC = 34300;

// The distance at which the filters in mics.json give a model's whole response.
const REFERENCE_DISTANCE_CM = 30;

// Sung energy centers here, so the gain at this frequency is held as the distance changes.
const VOICE_CENTER_HZ = 400;

// Above 1, so that the lower half of the Drive knob stays subtle.
const DRIVE_TAPER_EXPONENT = 1.5;

export const MIC_MODELS = micModels;

export const SOURCE_MICS = sourceMics;

export const MIC_FAMILIES = [
  {id: 'tube', name: 'Tube'},
  {id: 'condenser', name: 'Condenser'},
  {id: 'dynamic', name: 'Dynamic'},
  {id: 'ribbon', name: 'Ribbon'},
  {id: 'character', name: 'Character'},
];

/** `gradientWeight` is b in the polar equation (1 - b) + b cos θ. */
const MIC_PATTERNS = {
  omni: {name: 'omni', gradientWeight: 0},
  wideCardioid: {name: 'wide cardioid', gradientWeight: 0.3},
  cardioid: {name: 'cardioid', gradientWeight: 0.5},
  supercardioid: {name: 'supercardioid', gradientWeight: 0.63},
  hypercardioid: {name: 'hypercardioid', gradientWeight: 0.75},
  figure8: {name: 'figure-8', gradientWeight: 1},
};

// A tube bends the voice band asymmetrically. A transformer saturates the lows symmetrically.
const DRIVE_CIRCUITS = {
  tube: {maxGain: 5, asymmetry: 0.35, cutoffHz: 3000},
  overdrivenTube: {maxGain: 12, asymmetry: 0.5, cutoffHz: 2500},
  transformer: {maxGain: 9, asymmetry: 0, cutoffHz: 650},
};

export const MIC_SETTING_DEFINITIONS = {
  distanceCm: {
    label: 'Distance',
    unit: 'cm',
    min: 3,
    max: 60,
    default: 15,
    step: 1,
    taper: 'log',
  },
  lowCutHz: {
    label: 'Low cut',
    unit: 'Hz',
    min: 20,
    max: 300,
    default: 40,
    step: 5,
    taper: 'log',
  },
  drive: {label: 'Drive', unit: '%', min: 0, max: 100, default: 25, step: 1},
};

export const DEFAULT_MIC_SETTINGS = mapValues(
  MIC_SETTING_DEFINITIONS,
  definition => definition.default,
);

export const micSettingsSchema = createParamsSchema(MIC_SETTING_DEFINITIONS);

export const getMicModel = micModelId =>
  MIC_MODELS.find(model => model.id === micModelId);

export const getSourceMic = sourceMicId =>
  SOURCE_MICS.find(sourceMic => sourceMic.id === sourceMicId);

const SOURCE_MIC_IDS_BY_DEVICE_KIND = {builtIn: 'builtIn', wired: 'headset'};

export const getDefaultSourceMicId = deviceKind =>
  SOURCE_MIC_IDS_BY_DEVICE_KIND[deviceKind] ?? 'neutral';

export const describeMicType = model =>
  `${model.type} · ${MIC_PATTERNS[model.pattern].name}`;

export const hasProximityEffect = model => model.pattern !== 'omni';

/**
 * A gradient mic's bass rises below b c / (2π r). Moving it from the reference distance takes a
 * first-order shelf, with its pole at the reference corner and its zero at the new corner.
 */
const getProximityShelf = (model, distanceCm) => {
  if (!hasProximityEffect(model)) {
    return {poleHz: VOICE_CENTER_HZ, zeroHz: VOICE_CENTER_HZ};
  }
  const {gradientWeight} = MIC_PATTERNS[model.pattern];
  const referenceCm = REFERENCE_DISTANCE_CM + model.capsuleDepthCm;
  const distanceRatio = referenceCm / (distanceCm + model.capsuleDepthCm);
  const poleHz =
    (gradientWeight * SPEED_OF_SOUND_CM_PER_SEC) / (2 * Math.PI * referenceCm);
  return {poleHz, zeroHz: poleHz * distanceRatio ** model.proximityStrength};
};

const getShelfGainDb = ({poleHz, zeroHz}, frequencyHz) =>
  convertGainToDb(
    Math.hypot(frequencyHz, zeroHz) / Math.hypot(frequencyHz, poleHz),
  );

const getBellParams = bells =>
  Object.fromEntries(
    bells.flatMap(({frequencyHz, gainDb, q}, index) => [
      [`bellHz${index + 1}`, frequencyHz],
      [`bellGainDb${index + 1}`, gainDb],
      [`bellQ${index + 1}`, q],
    ]),
  );

/** Returns the parameters of the core's mic processor by name, or null for no model. */
export const resolveEngineMic = ({
  micModelId,
  micSettings = DEFAULT_MIC_SETTINGS,
  sourceMicId = 'neutral',
}) => {
  const model = getMicModel(micModelId);
  if (!model) {
    return null;
  }
  const shelf = getProximityShelf(model, micSettings.distanceCm);
  const circuit = DRIVE_CIRCUITS[model.driveCircuit];
  return {
    ...getBellParams([...getSourceMic(sourceMicId).correction, ...model.bells]),
    highPassHz: model.highPass.frequencyHz,
    highPassQ: model.highPass.q,
    lowPassHz: model.lowPass.frequencyHz,
    lowPassQ: model.lowPass.q,
    proximityHz: shelf.poleHz,
    proximityGainDb: getShelfGainDb(shelf, 0),
    lowCutHz: micSettings.lowCutHz,
    gainDb: model.trimDb - getShelfGainDb(shelf, VOICE_CENTER_HZ),
    driveGain:
      circuit.maxGain * (micSettings.drive / 100) ** DRIVE_TAPER_EXPONENT,
    driveAsymmetry: circuit.asymmetry,
    driveCutoffHz: circuit.cutoffHz,
  };
};
