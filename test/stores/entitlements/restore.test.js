import {MISSING_GRACE_MS} from '../../../src/domain/entitlements/ledger';
import {PRODUCT_IDS} from '../../../src/domain/products';
import {STORE_TIMEOUT_MS} from '../../../src/services/purchases';
import {createCodedError} from '../../../src/utils/errors';
import {
  launchEntitlements,
  startDelayedCheck,
} from './support/launchEntitlements';

const {looper, studio} = PRODUCT_IDS;

const UNREACHABLE_NOTICE = {
  kind: 'error',
  message: expect.stringContaining('Could not reach the store'),
};

const launchWithLooper = async () => {
  const app = await launchEntitlements(controls => controls.grant(looper));
  await app.relaunch();
  return app;
};

const relaunchAfter = (app, durationMs) => {
  jest.advanceTimersByTime(durationMs);
  return app.relaunch();
};

jest.useFakeTimers();

describe('Restore', () => {
  test('names what it restored, in one notice', async () => {
    const app = await launchEntitlements(controls => {
      controls.setStoreMode('emptyCache');
      [looper, studio].forEach(controls.grant);
    });
    await Promise.all([app.restore(), app.restore()]);
    expect(app.notices).toEqual([
      {kind: 'success', message: 'Restored: Recorder + Studio Editor, Looper.'},
    ]);
  });

  test('says when there is nothing to restore', async () => {
    const app = await launchEntitlements();
    await app.restore();
    expect(app.notices).toEqual([
      {kind: 'info', message: 'Nothing to restore for this store account.'},
    ]);
  });

  test('says when the store is unreachable, and keeps the cache', async () => {
    const app = await launchWithLooper();
    app.controls.setStoreMode('unreachable');
    await app.restore();
    expect(app.notices).toEqual([UNREACHABLE_NOTICE]);
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('fails, and keeps the cache, if the phone goes offline midway', async () => {
    const app = await launchWithLooper();
    app.nativeModule.syncPurchases = async () => {
      app.isOnline = false;
    };
    await app.restore();
    expect(app.notices).toEqual([UNREACHABLE_NOTICE]);
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('times out after 10 s and honours the late response', async () => {
    const app = await launchEntitlements();
    await app.nativeModule.purchase(looper);
    app.controls.setStoreMode('slow');
    await app.restore();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(app.notices).toEqual([UNREACHABLE_NOTICE]);
    await jest.runAllTimersAsync();
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('shows nothing if its sign-in prompt is cancelled', async () => {
    const app = await launchWithLooper();
    app.nativeModule.syncPurchases = () =>
      Promise.reject(createCodedError('cancelled', 'userCancelled'));
    await app.restore();
    expect(app.notices).toEqual([]);
  });
});

describe('a store purchase', () => {
  test('ends with a notice when a refund is reported', async () => {
    const app = await launchWithLooper();
    app.controls.refund(looper);
    await app.sendChangeEvent();
    expect(await app.loadSavedRows()).toMatchObject([{owned: false}]);
    expect(app.notices).toEqual([
      {kind: 'info', message: 'No longer owned in this store account: Looper.'},
    ]);
  });

  test('ends when a Restore that reached the store omits it', async () => {
    const app = await launchWithLooper();
    app.controls.remove(looper);
    await app.restore();
    expect(app.getStatus(looper)).toBe('locked');
  });

  test('ends after exactly three days of absence, across launches', async () => {
    const app = await launchWithLooper();
    app.controls.remove(looper);
    await app.relaunch();
    await relaunchAfter(app, MISSING_GRACE_MS - 1);
    expect(app.getStatus(looper)).toBe('owned');
    await relaunchAfter(app, 1);
    expect(app.getStatus(looper)).toBe('locked');
  });

  test('survives one empty check, however old the last one is', async () => {
    const app = await launchWithLooper();
    app.controls.setStoreMode('emptyCache');
    await relaunchAfter(app, 100 * MISSING_GRACE_MS);
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('gets a new grace period once it is reported again', async () => {
    const app = await launchWithLooper();
    for (const storeMode of ['emptyCache', 'normal', 'emptyCache']) {
      app.controls.setStoreMode(storeMode);
      await relaunchAfter(app, MISSING_GRACE_MS);
    }
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('never expires offline', async () => {
    const app = await launchWithLooper();
    app.isOnline = false;
    await app.relaunch();
    await relaunchAfter(app, 1000 * MISSING_GRACE_MS);
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('is granted by a slow check that an empty one overtook', async () => {
    const app = await launchEntitlements();
    await app.nativeModule.purchase(looper);
    const finishCheck = await startDelayedCheck(app);
    app.controls.setStoreMode('emptyCache');
    await app.enterForeground();
    await finishCheck();
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('holds when it is listed beside an earlier refund', async () => {
    const app = await launchWithLooper();
    app.controls.refund(looper);
    app.controls.grant(looper);
    await app.relaunch();
    expect(app.getStatus(looper)).toBe('owned');
  });
});
