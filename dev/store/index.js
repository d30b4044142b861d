import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {createPurchasesService} from '../../src/services/purchases';
import {createMicApp, INITIAL_MIC_APP_STATE} from '../../test/standIns/micApp';
import {createObservableState} from '../observableState';
import {createNativeStore} from './nativeStore';
import {createStoreAccount} from './storeAccount';

const INITIAL_STATE = {
  purchases: [],
  purchaseCount: 0,
  // 'normal', 'unreachable', 'slow', or 'emptyCache', which lasts until the next sync.
  storeMode: 'normal',
  // A key of paymentHandlers in nativeStore.js.
  paymentOutcome: 'succeed',
  clockOffsetMs: 0,
  publishedRecord: null,
  ...INITIAL_MIC_APP_STATE,
};

/**
 * Returns the real purchases service over a stand-in store, with that store's controls. Instances
 * that share `storage` share one store account, as the app does before and after a reinstall.
 */
export const createDevPurchases = ({
  storage,
  network,
  ownedProductIds = [],
}) => {
  const state = createObservableState(INITIAL_STATE, {
    storage,
    storageKey: 'emberlark.dev.store',
  });
  const account = createStoreAccount(state);
  const micApp = createMicApp(state);
  const {nativeModule, sendChangeEvent} = createNativeStore({
    state,
    account,
    micApp,
    network,
  });
  ownedProductIds.forEach(account.grant);

  const withChangeEvent = changeAccount => productId => {
    changeAccount(productId);
    sendChangeEvent();
  };

  const controls = {
    getState: state.getValues,
    subscribe: state.subscribe,
    setStoreMode: storeMode => state.setValues({storeMode}),
    setPaymentOutcome: paymentOutcome => state.setValues({paymentOutcome}),
    advanceClock: durationMs =>
      state.setValues({
        clockOffsetMs: state.getValues().clockOffsetMs + durationMs,
      }),
    sendChangeEvent,
    grant: withChangeEvent(account.grant),
    refund: withChangeEvent(account.refund),
    remove: account.remove,
    unlockEverything: withChangeEvent(() =>
      ALL_PRODUCT_IDS.forEach(account.grant),
    ),
    refundEverything: withChangeEvent(() =>
      ALL_PRODUCT_IDS.forEach(account.refund),
    ),
    micApp,
  };

  const purchases = createPurchasesService(nativeModule, {
    network,
    getTimeMs: () => Date.now() + state.getValues().clockOffsetMs,
  });

  return {purchases, controls, nativeModule};
};
