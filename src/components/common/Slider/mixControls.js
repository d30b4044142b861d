import {MAX_VOLUME} from '../../../domain/recorder/schemas';
import Slider from '.';

const VOLUME = {
  label: 'Volume',
  unit: '%',
  min: 0,
  max: MAX_VOLUME * 100,
  step: 1,
};

const PAN = {label: 'Pan', min: -100, max: 100, step: 5};

const convertToPercent = value => Math.round(value * 100);

export const formatVolume = volume => `${convertToPercent(volume)}%`;

export const formatPan = pan =>
  pan === 0
    ? 'Center'
    : `${pan < 0 ? 'L' : 'R'} ${convertToPercent(Math.abs(pan))}`;

export const VolumeSlider = ({name, volume, onChange}) => (
  <Slider
    definition={VOLUME}
    label={`${name} volume`}
    value={convertToPercent(volume)}
    onChange={percent => onChange({volume: percent / 100})}
  />
);

export const PanSlider = ({name, pan, onChange}) => (
  <Slider
    definition={PAN}
    label={`${name} pan`}
    value={convertToPercent(pan)}
    valueText={formatPan(pan)}
    onChange={percent => onChange({pan: percent / 100})}
  />
);
