import {SLOW_RESPONSE_MS} from '../../../dev/store/nativeStore';
import {APPROVAL_TIMEOUT_MS} from '../../../src/domain/entitlements/ledger';
import {getEffectProductId, PRODUCT_IDS} from '../../../src/domain/products';
import {STORE_TIMEOUT_MS} from '../../../src/services/purchases';
import {selectAccess} from '../../../src/stores/slices/entitlements/selectors';
import {
  launchEntitlements,
  startDelayedCheck,
} from './support/launchEntitlements';

const {looper, micModeling, recorder, studio} = PRODUCT_IDS;

const FREE_ACCESS = {
  unlockedEffectTypes: ['pitchFix', 'reverb', 'delay', 'compressor', 'chorus'],
  hasMicModeling: false,
  hasRecorder: false,
  hasStudioEditor: false,
  hasLooper: false,
};

const TRY_AGAIN_NOTICE = {
  kind: 'error',
  message: expect.stringContaining('try again later'),
};

const UNLOCKED_NOTICE = {kind: 'success', message: 'Unlocked: Looper.'};

const buyLooper = async paymentOutcome => {
  const app = await launchEntitlements();
  app.controls.setPaymentOutcome(paymentOutcome);
  await app.buy(looper);
  return app;
};

const listStorePurchases = app => app.controls.getState().purchases;

jest.useFakeTimers();

describe('access', () => {
  test.each([
    [micModeling, {hasMicModeling: true}],
    [recorder, {hasRecorder: true}],
    [studio, {hasRecorder: true, hasStudioEditor: true}],
    [looper, {hasLooper: true}],
    [
      getEffectProductId('envelopeFilter'),
      {
        unlockedEffectTypes: [
          ...FREE_ACCESS.unlockedEffectTypes,
          'envelopeFilter',
        ],
      },
    ],
  ])('buying %s unlocks only what it covers', async (productId, changes) => {
    const app = await launchEntitlements();
    await app.buy(productId);
    expect(selectAccess(app.getState())).toEqual({...FREE_ACCESS, ...changes});
  });

  test('keeps its identity across a check that changes nothing', async () => {
    const app = await buyLooper('succeed');
    const access = selectAccess(app.getState());
    await app.restore();
    expect(selectAccess(app.getState())).toBe(access);
  });
});

test('a purchase is saved, acknowledged and announced', async () => {
  const app = await buyLooper('succeed');
  expect(await app.loadSavedRows()).toMatchObject([
    {productId: looper, source: 'store', owned: true},
  ]);
  expect(listStorePurchases(app)).toMatchObject([{isAcknowledged: true}]);
  expect(app.notices).toEqual([UNLOCKED_NOTICE]);
});

test.each([
  ['cancel', []],
  ['refuse', [{kind: 'error', message: expect.stringContaining('refused')}]],
  ['fail', [TRY_AGAIN_NOTICE]],
])(
  'the payment outcome %s changes nothing',
  async (outcome, expectedNotices) => {
    const app = await buyLooper(outcome);
    expect(app.getStatus(looper)).toBe('locked');
    expect(await app.loadSavedRows()).toEqual([]);
    expect(app.notices).toEqual(expectedNotices);
  },
);

describe('an unreachable or silent store', () => {
  test('Buy offline says to try again later', async () => {
    const app = await launchEntitlements();
    app.isOnline = false;
    await app.buy(looper);
    expect(app.notices).toEqual([TRY_AGAIN_NOTICE]);
  });

  test.each([looper, micModeling])(
    'Buy of %s times out after 10 s and opens no payment sheet later',
    async productId => {
      const app = await launchEntitlements();
      app.controls.setStoreMode('slow');
      await app.buy(productId);
      await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
      expect(app.notices).toEqual([TRY_AGAIN_NOTICE]);
      await jest.runAllTimersAsync();
      expect(listStorePurchases(app)).toEqual([]);
    },
  );

  test('an open payment sheet does not time out', async () => {
    const app = await buyLooper('slowSheet');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(app.notices).toEqual([UNLOCKED_NOTICE]);
  });

  test('a payment that succeeds after an error is honoured', async () => {
    const app = await buyLooper('lateSuccess');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(app.notices).toEqual([TRY_AGAIN_NOTICE, UNLOCKED_NOTICE]);
  });
});

describe('a pending payment', () => {
  test('unlocks nothing and is not acknowledged', async () => {
    const app = await buyLooper('pending');
    app.controls.grant(recorder);
    await app.relaunch();
    expect(app.getStatus(looper)).toBe('pending');
    expect(selectAccess(app.getState()).hasLooper).toBe(false);
    expect(listStorePurchases(app)[0].isAcknowledged).toBe(false);
  });

  test.each([
    ['owned', 'grant'],
    ['locked', 'remove'],
  ])('becomes %s after the store’s %s', async (expectedStatus, control) => {
    const app = await buyLooper('pending');
    app.controls[control](looper);
    await app.enterForeground();
    expect(app.getStatus(looper)).toBe(expectedStatus);
  });

  test('stays pending offline', async () => {
    const app = await buyLooper('pending');
    app.isOnline = false;
    await app.enterForeground();
    expect(app.getStatus(looper)).toBe('pending');
  });

  test('is not paid twice by another tap', async () => {
    const app = await buyLooper('pending');
    await app.buy(looper);
    expect(listStorePurchases(app)).toHaveLength(1);
    expect(app.notices.at(-1).message).toContain('pending');
  });

  test('from Ask to Buy, which queries never list, lapses after a day', async () => {
    const app = await launchEntitlements();
    app.nativeModule.purchase = async productId => ({
      productId,
      state: 'pending',
      token: null,
    });
    await app.buy(looper);
    await app.enterForeground();
    expect(app.getStatus(looper)).toBe('pending');
    jest.advanceTimersByTime(APPROVAL_TIMEOUT_MS);
    await app.enterForeground();
    expect(app.getStatus(looper)).toBe('locked');
  });
});

describe('nothing paid for is lost', () => {
  test('a double tap opens one payment sheet', async () => {
    const app = await launchEntitlements();
    const purchase = jest.spyOn(app.nativeModule, 'purchase');
    await Promise.all([app.buy(looper), app.buy(looper)]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('"already owned" is answered with a query', async () => {
    const app = await launchEntitlements();
    await app.nativeModule.purchase(looper);
    await app.buy(looper);
    expect(app.notices).toEqual([UNLOCKED_NOTICE]);
  });

  test('a late report of an old refund does not end a new purchase', async () => {
    const app = await buyLooper('succeed');
    app.controls.refund(looper);
    const finishCheck = await startDelayedCheck(app);
    await app.buy(looper);
    await finishCheck();
    expect(app.getStatus(looper)).toBe('owned');
  });

  test('a kill between paying and saving is repaired at the next launch', async () => {
    const app = await buyLooper('noReply');
    await app.relaunch();
    expect(app.getStatus(looper)).toBe('owned');
    expect(listStorePurchases(app)).toMatchObject([{isAcknowledged: true}]);
  });

  test('a purchase is acknowledged only after it is saved', async () => {
    const app = await launchEntitlements();
    await app.setDatabaseReadOnly(true);
    await app.buy(looper);
    expect(app.notices.at(-1).message).toContain('could not be saved');
    expect(listStorePurchases(app)).toMatchObject([{isAcknowledged: false}]);

    await app.setDatabaseReadOnly(false);
    await app.enterForeground();
    expect(listStorePurchases(app)).toMatchObject([{isAcknowledged: true}]);
  });

  test('a failed acknowledgement is repeated at the next launch', async () => {
    const app = await launchEntitlements();
    jest
      .spyOn(app.nativeModule, 'acknowledge')
      .mockRejectedValueOnce(new Error('Disconnected'));
    await app.buy(looper);
    await app.relaunch();
    expect(listStorePurchases(app)).toMatchObject([{isAcknowledged: true}]);
  });
});
