import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {laneChanged} from '../../src/stores/slices/looper';
import {trackChanged} from '../../src/stores/slices/recorder';
import {selectTracks} from '../../src/stores/slices/recorder/selectors';
import {settingsChanged} from '../../src/stores/slices/settings';
import {launchLooper, launchUnlockedLooper} from '../support/launchLooper';
import {launchStore} from '../support/launchStore';
import {createSine} from '../support/signals';
import {waitUntil} from '../support/waitUntil';

const STORAGE_ERROR = new Error('disk I/O error');

const waitForStorageError = ({notices}) =>
  waitUntil(() =>
    notices.some(({message}) => message.includes(STORAGE_ERROR.message)),
  );

const readStoredBpm = async phone =>
  JSON.parse(await phone.services.settingsStorage.getItem('persist:settings'))
    .metronomeBpm;

describe('in the background, with timers suspended', () => {
  let app;
  beforeEach(async () => {
    app = await launchStore();
    await app.phone.setForeground(false);
    jest.useFakeTimers();
  });
  afterEach(() => jest.useRealTimers());

  const applyChange = action => {
    app.dispatch(action);
    return yieldToEventLoop();
  };
  const readFirstRow = async table =>
    (await app.phone.services.database.query(`SELECT * FROM ${table}`))[0];

  test('a setting is saved', async () => {
    await applyChange(settingsChanged({metronomeBpm: 93}));
    expect(await readStoredBpm(app.phone)).toBe('93');
  });

  test('a lane is saved', async () => {
    await applyChange(laneChanged({index: 0, mute: true}));
    expect(await readFirstRow('loopLanes')).toMatchObject({mute: 1});
  });

  test('a track is saved', async () => {
    const [{id: trackId}] = selectTracks(app.getState());
    await applyChange(trackChanged({trackId, mute: true}));
    expect(await readFirstRow('tracks')).toMatchObject({mute: 1});
  });
});

test('settings whose write failed are saved when the app leaves the screen', async () => {
  const app = await launchStore();
  await app.phone.setForeground(true);
  app.phone.services.settingsStorage.setItem.mockRejectedValueOnce(
    STORAGE_ERROR,
  );
  app.dispatch(settingsChanged({metronomeBpm: 93}));
  await waitForStorageError(app);

  await app.phone.setForeground(false);

  expect(await readStoredBpm(app.phone)).toBe('93');
});

test('a loop whose rows failed to write is saved when the app leaves the screen', async () => {
  const app = await launchUnlockedLooper();
  const runAsync = jest
    .spyOn(app.phone.installation.connection, 'runAsync')
    .mockRejectedValue(STORAGE_ERROR);
  await app.recordPass(0, createSine({seconds: 2}));
  await app.processSilence(1);
  await waitForStorageError(app);
  runAsync.mockRestore();

  await app.phone.setForeground(false);

  expect((await launchLooper(app.phone)).getLaneStates()[0]).toBe('stopped');
});

test('settings that could not be read at one launch return at the next', async () => {
  const {phone, dispatch} = await launchStore();
  dispatch(settingsChanged({metronomeBpm: 93}));
  const getItem = jest
    .spyOn(phone.services.settingsStorage, 'getItem')
    .mockRejectedValue(STORAGE_ERROR);
  await launchStore(phone);
  await phone.setForeground(false);
  getItem.mockRestore();

  expect((await launchStore(phone)).getState().settings.metronomeBpm).toBe(93);
});
