import mitt from 'mitt';
import {
  MAX_RECORD_BYTES,
  MIC_APP_ID,
  OWN_APP_ID,
  parseMicAppRecord,
  serializeRecord,
} from '../../domain/entitlements/siblingRecord';
import {ALL_PRODUCT_IDS} from '../../domain/products';
import {createCodedError} from '../../utils/errors';

export const STORE_TIMEOUT_MS = 10000;

/** Rejects after STORE_TIMEOUT_MS. The work behind `promise` continues. */
const applyTimeout = promise =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const message = `No response within ${STORE_TIMEOUT_MS} ms`;
      reject(createCodedError('storeUnavailable', message));
    }, STORE_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });

/**
 * Wraps the EmberlarkPurchases module (docs/unlocks.md). Whatever a call learns about ownership is
 * sent to onEntitlementChange listeners as a report, even if the call has already timed out.
 */
export const createPurchasesService = (
  nativeModule,
  {network, getTimeMs = Date.now},
) => {
  const emitter = mitt();
  let lastSequence = 0;

  const getTimestamp = () => new Date(getTimeMs()).toISOString();

  const emitReport = report =>
    emitter.emit('report', {...report, receivedAt: getTimestamp()});

  const requireNetwork = async () => {
    // Both stores can answer from a cache while offline, so their success proves nothing.
    if (!(await network.isOnline())) {
      throw createCodedError('storeUnavailable', 'The device is offline');
    }
  };

  const fetchProducts = productIds =>
    applyTimeout(
      requireNetwork().then(() => nativeModule.getProducts(productIds)),
    );

  const checkRecord = async () => {
    const sequence = ++lastSequence;
    const recordStatus = await applyTimeout(
      nativeModule.readSiblingRecord(MIC_APP_ID, MAX_RECORD_BYTES),
    ).then(
      ({status, text}) =>
        status === 'found' ? parseMicAppRecord(text) : status,
      () => 'unreadable',
    );
    emitReport({kind: 'record', sequence, recordStatus});
  };

  const queryStore = async onlineKind => {
    // Numbered when asked, so that a slow response cannot override a later one.
    const sequence = ++lastSequence;
    const [purchases, wasOnline] = await Promise.all([
      nativeModule.queryPurchases(),
      network.isOnline(),
    ]);
    const isOnline = wasOnline && (await network.isOnline());
    const kind = isOnline ? onlineKind : 'offlineCheck';
    emitReport({kind, sequence, purchases});
    return purchases;
  };

  const checkStore = () => applyTimeout(queryStore('quietCheck'));

  const syncStore = async () => {
    // syncPurchases can wait on a sign-in sheet, so it has no timeout. These two calls show first
    // that the store responds, and the query still reports if it responds late.
    await requireNetwork();
    await Promise.all([fetchProducts(ALL_PRODUCT_IDS), checkStore()]);
    await nativeModule.syncPurchases();
    await applyTimeout(queryStore('restore'));
    await requireNetwork();
  };

  /** Reads both sources. Rejects if the store fails, after the record has been reported. */
  const restore = async ({quiet = false} = {}) => {
    const recordCheck = checkRecord();
    try {
      await (quiet ? checkStore() : syncStore());
    } finally {
      await recordCheck;
    }
  };

  const isListedByStore = async productId =>
    (await checkStore()).some(purchase => purchase.productId === productId);

  /** Resolves once the product has been reported as purchased or pending. */
  const buy = async productId => {
    await fetchProducts([productId]);
    try {
      // No timeout: the payment sheet is open.
      const purchase = await nativeModule.purchase(productId);
      const sequence = ++lastSequence;
      emitReport({kind: 'purchase', sequence, purchases: [purchase]});
    } catch (error) {
      if (
        error.code !== 'alreadyOwned' ||
        !(await isListedByStore(productId))
      ) {
        throw error;
      }
    }
  };

  nativeModule.addListener('purchasesChanged', () =>
    // After a failure, the next quiet check finds the change.
    Promise.allSettled([restore({quiet: true})]),
  );

  return {
    listProducts: () => fetchProducts(ALL_PRODUCT_IDS),
    buy,
    restore,

    onEntitlementChange: listener => {
      emitter.on('report', listener);
      return () => emitter.off('report', listener);
    },

    acknowledge: token => nativeModule.acknowledge(token),

    publishUnlocks: productIds =>
      nativeModule.publishRecord(
        serializeRecord({
          appId: OWN_APP_ID,
          updatedAt: getTimestamp(),
          productIds,
        }),
      ),
  };
};
