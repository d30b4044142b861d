import snakeCase from 'lodash/snakeCase';
import {EFFECTS} from './effects';

// Google Play allows only lowercase letters, digits, underscores and periods in a product ID.
export const PRODUCT_IDS = {
  micModeling: 'emberlark.vocal.mic_modeling',
  recorder: 'emberlark.vocal.recorder',
  studio: 'emberlark.vocal.recorder_studio',
  looper: 'emberlark.vocal.looper',
};

export const getEffectProductId = effectType =>
  `emberlark.vocal.effect.${snakeCase(effectType)}`;

const createEffectProduct = ({id, name, icon, tagline, description}) => ({
  id: getEffectProductId(id),
  group: 'effects',
  name,
  icon,
  tagline,
  description,
});

/** Everything that is sold, in the Store's display order. Prices come from the store. */
export const PRODUCTS = [
  {
    id: PRODUCT_IDS.micModeling,
    group: 'mics',
    name: 'Mic modeling',
    icon: 'microphone',
    description:
      'Twenty classic and modern studio microphones, live and on every take.',
  },
  {
    id: PRODUCT_IDS.recorder,
    group: 'studio',
    name: 'Recorder',
    icon: 'view-sequential',
    tagline: 'Eight tracks, several at once',
    description:
      'Grows the recorder from one track to eight. With an audio interface, record several at once.',
    includedInProductId: PRODUCT_IDS.studio,
  },
  {
    id: PRODUCT_IDS.studio,
    group: 'studio',
    name: 'Recorder + Studio Editor',
    icon: 'waveform',
    tagline: 'Adds cut, paste and normalize',
    description:
      'All eight tracks, plus a waveform editor to cut, copy, paste, loop and normalize your takes.',
  },
  {
    id: PRODUCT_IDS.looper,
    group: 'studio',
    name: 'Looper',
    icon: 'repeat',
    tagline: 'Four lanes of layered voice',
    description:
      'Four loop lanes in time with the metronome, for stacking harmonies and trying ideas.',
  },
  ...EFFECTS.filter(effect => !effect.isFree).map(createEffectProduct),
];

export const ALL_PRODUCT_IDS = PRODUCTS.map(product => product.id);

export const getProduct = productId =>
  PRODUCTS.find(product => product.id === productId);
