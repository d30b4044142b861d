import {MISSING_GRACE_MS} from '../../../src/domain/entitlements/ledger';
import {PRODUCT_IDS} from '../../../src/domain/products';
import {STORE_TIMEOUT_MS} from '../../../src/services/purchases';
import {selectRecordStatus} from '../../../src/stores/slices/entitlements/selectors';
import {
  launchEntitlements,
  startDelayedCheck,
} from './support/launchEntitlements';

const {micModeling} = PRODUCT_IDS;

const SHARED_NOTICE = {
  kind: 'success',
  message: 'Mic modeling is unlocked through Emberlark Mics.',
};

const UNUSABLE_RECORD_MODES = [
  'appMissing',
  'recordMissing',
  'damaged',
  'tooLarge',
  'newerVersion',
  'untrustedSigner',
  'unreadable',
];

const shareByRecord = ({micApp}) => micApp.buy();

const shareByBoth = ({micApp}) => {
  micApp.buy();
  micApp.setReportedByStore(true);
};

const shareByStore = controls => {
  shareByBoth(controls);
  controls.micApp.setRecordMode('appMissing');
};

const ownBothWays = controls => {
  shareByRecord(controls);
  controls.grant(micModeling);
};

jest.useFakeTimers();

describe.each([
  ['the record', shareByRecord],
  ['the store', shareByStore],
  ['both sources', shareByBoth],
])('a purchase in the mic app reported by %s', (_, share) => {
  test('is saved as one shared row', async () => {
    const app = await launchEntitlements(share);
    expect(await app.loadSavedRows()).toMatchObject([
      {
        productId: micModeling,
        source: 'shared',
        owned: true,
        verifiedAt: new Date().toISOString(),
      },
    ]);
  });

  test('gives one notice, however often it is checked', async () => {
    const app = await launchEntitlements(share);
    await app.enterForeground();
    expect(app.notices).toEqual([SHARED_NOTICE]);
  });

  test('is found by Buy, which then charges nothing', async () => {
    const app = await launchEntitlements();
    share(app.controls);
    await app.buy(micModeling);
    expect(app.getStatus(micModeling)).toBe('shared');
    expect(app.controls.getState().purchases).toEqual([]);
  });

  test('ends with one notice when it is refunded', async () => {
    const app = await launchEntitlements(share);
    app.controls.micApp.refund();
    await app.relaunch();
    expect(app.getStatus(micModeling)).toBe('locked');
    expect(app.notices).toEqual([
      {
        kind: 'info',
        message: expect.stringContaining('no longer owned in Emberlark Mics'),
      },
    ]);
  });

  test('is not revived by a check from before the refund', async () => {
    const app = await launchEntitlements(share);
    const finishCheck = await startDelayedCheck(app);
    app.controls.micApp.refund();
    await app.enterForeground();
    await finishCheck();
    expect(app.getStatus(micModeling)).toBe('locked');
  });
});

test.each(['relaunch', 'enterForeground', 'sendChangeEvent'])(
  '%s checks without a sign-in prompt',
  async trigger => {
    const app = await launchEntitlements();
    const syncPurchases = jest.spyOn(app.nativeModule, 'syncPurchases');
    shareByRecord(app.controls);
    await app[trigger]();
    expect(app.getStatus(micModeling)).toBe('shared');
    expect(syncPurchases).not.toHaveBeenCalled();
  },
);

test('the cache unlocks at launch before either source responds', async () => {
  const app = await launchEntitlements(shareByRecord);
  app.isHoldingResponses = true;
  await app.relaunch();
  expect(app.getStatus(micModeling)).toBe('shared');
});

test('the record unlocks without waiting for a slow store', async () => {
  const app = await launchEntitlements(controls => {
    controls.setStoreMode('slow');
    shareByRecord(controls);
  });
  expect(app.getStatus(micModeling)).toBe('shared');
});

test('Restore offline shows an error and still takes the record', async () => {
  const app = await launchEntitlements();
  app.isOnline = false;
  shareByRecord(app.controls);
  await app.restore();
  expect(app.getStatus(micModeling)).toBe('shared');
  expect(app.notices).toEqual([
    {
      kind: 'error',
      message: expect.stringMatching(
        /^Could not reach.*through Emberlark Mics/,
      ),
    },
  ]);
});

test('the mic app’s purchase is left for that app to acknowledge', async () => {
  const app = await launchEntitlements(shareByStore);
  const acknowledge = jest.spyOn(app.nativeModule, 'acknowledge');
  await app.enterForeground();
  expect(acknowledge).not.toHaveBeenCalled();
});

describe('owned both ways', () => {
  test('is saved as two rows', async () => {
    const app = await launchEntitlements(ownBothWays);
    const sources = (await app.loadSavedRows()).map(row => row.source);
    expect(sources.sort()).toEqual(['shared', 'store']);
  });

  test.each([
    ['shared', 'here', controls => controls.refund(micModeling)],
    ['owned', 'in the mic app', controls => controls.micApp.refund()],
  ])('stays %s after a refund %s', async (expectedStatus, _, refund) => {
    const app = await launchEntitlements(ownBothWays);
    refund(app.controls);
    await app.restore();
    expect(app.getStatus(micModeling)).toBe(expectedStatus);
  });
});

describe('only the source that granted a shared row can end it', () => {
  test('a Restore without the purchase keeps the record’s grant', async () => {
    const app = await launchEntitlements(shareByRecord);
    app.controls.micApp.setRecordMode('appMissing');
    await app.restore();
    expect(app.getStatus(micModeling)).toBe('shared');
  });

  test('a record without the purchase keeps the store’s grant', async () => {
    const app = await launchEntitlements(shareByBoth);
    app.controls.micApp.removePurchase();
    await app.enterForeground();
    expect(app.getStatus(micModeling)).toBe('shared');
  });

  test('three days of absence end the store’s grant', async () => {
    const app = await launchEntitlements(shareByStore);
    app.controls.micApp.removePurchase();
    await app.enterForeground();
    jest.advanceTimersByTime(MISSING_GRACE_MS);
    await app.enterForeground();
    expect(app.getStatus(micModeling)).toBe('locked');
  });
});

describe.each(UNUSABLE_RECORD_MODES)('the record status %s', recordMode => {
  test('grants nothing and is kept as the reason', async () => {
    const app = await launchEntitlements(({micApp}) => {
      micApp.buy();
      micApp.setRecordMode(recordMode);
    });
    expect(app.getStatus(micModeling)).toBe('locked');
    expect(selectRecordStatus(app.getState())).toBe(recordMode);
  });

  test('revokes nothing', async () => {
    const app = await launchEntitlements(shareByRecord);
    app.controls.micApp.refund();
    app.controls.micApp.setRecordMode(recordMode);
    await app.relaunch();
    expect(app.getStatus(micModeling)).toBe('shared');
  });
});

test('a mic app that never responds does not block Buy', async () => {
  const app = await launchEntitlements();
  app.nativeModule.readSiblingRecord = () => new Promise(() => {});
  await app.buy(micModeling);
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
  expect(app.getStatus(micModeling)).toBe('owned');
});

test('other products in the record are ignored', async () => {
  const app = await launchEntitlements(({micApp}) =>
    micApp.setRecordMode('extraProducts'),
  );
  expect(await app.loadSavedRows()).toEqual([]);
});
