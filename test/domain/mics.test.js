import uniqBy from 'lodash/uniqBy';
import {
  DEFAULT_MIC_SETTINGS,
  getDefaultSourceMicId,
  MIC_FAMILIES,
  MIC_MODELS,
  micSettingsSchema,
  resolveEngineMic,
} from '../../src/domain/mics';
import artwork from '../../src/resource/micDrawings.json';

test.each(['id', 'name', 'description'])(
  '20 models each have their own %s',
  field => {
    expect(uniqBy(MIC_MODELS, field)).toHaveLength(20);
  },
);

test('every model has a drawing', () => {
  expect(Object.keys(artwork.drawings)).toEqual(MIC_MODELS.map(({id}) => id));
});

test('the family filters cover every model', () => {
  expect(uniqBy(MIC_MODELS, 'family').map(({family}) => family)).toEqual(
    MIC_FAMILIES.map(({id}) => id),
  );
});

test('no model resolves to no processor', () => {
  expect(resolveEngineMic({micModelId: null})).toBeNull();
});

test('settings that are left out take their defaults', () => {
  expect(micSettingsSchema.parse({drive: 60})).toEqual({
    ...DEFAULT_MIC_SETTINGS,
    drive: 60,
  });
});

test.each([{distanceCm: 0}, {lowCutHz: NaN}, {drive: 101}, {angle: 45}])(
  'the settings %p are rejected',
  settings => {
    expect(micSettingsSchema.safeParse(settings).success).toBe(false);
  },
);

test.each([
  ['builtIn', 'builtIn'],
  ['wired', 'headset'],
  ['usb', 'neutral'],
  [undefined, 'neutral'],
])('a %s input starts with the %s source mic', (deviceKind, expectedId) => {
  expect(getDefaultSourceMicId(deviceKind)).toBe(expectedId);
});
