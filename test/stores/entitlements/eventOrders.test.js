import fc from 'fast-check';
import {MISSING_GRACE_MS} from '../../../src/domain/entitlements/ledger';
import {PRODUCT_IDS} from '../../../src/domain/products';
import {STORE_TIMEOUT_MS} from '../../../src/services/purchases';
import {
  selectBuyingProductId,
  selectIsProductUnlocked,
  selectIsRestoring,
} from '../../../src/stores/slices/entitlements/selectors';
import {launchEntitlements} from './support/launchEntitlements';

const {looper, micModeling} = PRODUCT_IDS;
const TESTED_PRODUCT_IDS = [looper, micModeling];

const findPaidPurchase = (app, productId) =>
  app.controls
    .getState()
    .purchases.find(
      purchase =>
        purchase.productId === productId && purchase.state === 'purchased',
    );

const isPaid = (app, productId) =>
  Boolean(findPaidPurchase(app, productId)) ||
  (productId === micModeling &&
    app.controls.getState().micAppPurchaseState === 'purchased');

const listUnlocked = app =>
  TESTED_PRODUCT_IDS.filter(productId =>
    selectIsProductUnlocked(app.getState(), productId),
  );

const createRevocation = control => (app, productId, history) => {
  // A store cannot take back a purchase whose payment sheet is still open.
  if (selectBuyingProductId(app.getState()) !== productId) {
    if (isPaid(app, productId)) {
      history.revokedIds.add(productId);
    }
    app.controls[control](productId);
  }
};

// Each entry is [possible values, apply(app, value, history)].
const EVENTS = {
  buy: [TESTED_PRODUCT_IDS, (app, productId) => app.buy(productId)],
  grant: [
    TESTED_PRODUCT_IDS,
    (app, productId) => app.controls.grant(productId),
  ],
  refund: [TESTED_PRODUCT_IDS, createRevocation('refund')],
  remove: [TESTED_PRODUCT_IDS, createRevocation('remove')],
  check: [
    ['restore', 'enterForeground', 'sendChangeEvent'],
    (app, trigger) => app[trigger](),
  ],
  relaunch: [
    [null],
    (app, _, history) => {
      // What was unlocked but not saved returns only with the next report.
      history.unlockedIds = [];
      return app.relaunch();
    },
  ],
  buyInMicApp: [[null], app => app.controls.micApp.buy()],
  refundInMicApp: [
    [null],
    (app, _, history) => {
      history.revokedIds.add(micModeling);
      app.controls.micApp.refund();
    },
  ],
  setRecordMode: [
    ['valid', 'appMissing', 'damaged', 'newerVersion', 'extraProducts'],
    (app, mode) => app.controls.micApp.setRecordMode(mode),
  ],
  setPaymentOutcome: [
    [
      'succeed',
      'cancel',
      'refuse',
      'fail',
      'pending',
      'lateSuccess',
      'noReply',
    ],
    (app, outcome) => app.controls.setPaymentOutcome(outcome),
  ],
  setStoreMode: [
    ['normal', 'unreachable'],
    (app, mode) => app.controls.setStoreMode(mode),
  ],
  setOnline: [[true, false], (app, isOnline) => Object.assign(app, {isOnline})],
  setHolding: [
    [true, false],
    (app, isHoldingResponses) => Object.assign(app, {isHoldingResponses}),
  ],
  setDatabaseReadOnly: [
    [true, false],
    (app, isReadOnly) => app.setDatabaseReadOnly(isReadOnly),
  ],
  exceedTimeout: [
    [null],
    () => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS),
  ],
  // A cache that is empty for three days, or right after a sync, revokes by design. So one run
  // has either empty caches or skipped days.
  emptyCacheOrSkipDays: [
    [null],
    async (app, _, {canSkipDays}) => {
      if (canSkipDays) {
        await jest.advanceTimersByTimeAsync(MISSING_GRACE_MS);
      } else if (!selectIsRestoring(app.getState())) {
        app.controls.setStoreMode('emptyCache');
      }
    },
  ],
  releaseResponse: [
    [-1, -2, -3, 0, 1],
    (app, index) => app.releaseResponse(index),
  ],
};

const EVENT_WEIGHTS = {releaseResponse: 12, check: 5, buy: 3};

const eventArbitrary = fc.oneof(
  ...Object.entries(EVENTS).map(([name, [values]]) => ({
    weight: EVENT_WEIGHTS[name] ?? 1,
    arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(...values)),
  })),
);

const checkInvariants = (app, history) => {
  const unlockedIds = listUnlocked(app);
  for (const productId of TESTED_PRODUCT_IDS) {
    if (isPaid(app, productId)) {
      history.paidIds.add(productId);
    }
    const wasDelivered =
      history.unlockedIds.includes(productId) ||
      findPaidPurchase(app, productId)?.isAcknowledged;
    if (!history.paidIds.has(productId)) {
      expect(unlockedIds).not.toContain(productId);
    } else if (wasDelivered && !history.revokedIds.has(productId)) {
      expect(unlockedIds).toContain(productId);
    }
  }
  history.unlockedIds = unlockedIds;
};

/** Taps Restore with every fault removed, then delivers the older responses still held. */
const recover = async app => {
  Object.assign(app, {isOnline: true, isHoldingResponses: false});
  app.controls.setStoreMode('normal');
  app.controls.setPaymentOutcome('cancel');
  app.controls.micApp.setRecordMode('valid');
  while (selectIsRestoring(app.getState())) {
    await app.releaseResponse(-1);
  }
  await app.restore();
  while (app.heldResponses.length > 0) {
    await app.releaseResponse(-1);
  }
};

const runEvents = async (events, isReportedByStore, canSkipDays) => {
  const app = await launchEntitlements(({micApp}) =>
    micApp.setReportedByStore(isReportedByStore),
  );
  const history = {
    canSkipDays,
    paidIds: new Set(),
    revokedIds: new Set(),
    unlockedIds: [],
  };
  app.isHoldingResponses = true;

  for (const [name, value] of events) {
    const [, applyEvent] = EVENTS[name];
    await applyEvent(app, value, history);
    await jest.advanceTimersByTimeAsync(0);
    checkInvariants(app, history);
  }

  await recover(app);
  expect(listUnlocked(app)).toEqual(
    TESTED_PRODUCT_IDS.filter(productId => isPaid(app, productId)),
  );
};

jest.useFakeTimers();

test('no order of events loses a paid unlock or grants an unpaid one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, {maxLength: 80, size: 'max'}),
      fc.boolean(),
      fc.boolean(),
      runEvents,
    ),
    {seed: 20270109, numRuns: 200},
  ));
