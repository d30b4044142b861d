import {getEffectProductId, PRODUCT_IDS} from '../../src/domain/products';
import {STORE_TIMEOUT_MS} from '../../src/services/purchases';
import {createCodedError} from '../../src/utils/errors';
import {createModuleEmitter} from '../moduleEmitter';

export const SLOW_RESPONSE_MS = STORE_TIMEOUT_MS + 5000;

const DEFAULT_PRICE = '$1.99';

const PRICES = {
  [PRODUCT_IDS.micModeling]: '$9.99',
  [PRODUCT_IDS.recorder]: '$4.99',
  [PRODUCT_IDS.studio]: '$7.99',
  [PRODUCT_IDS.looper]: '$3.99',
  [getEffectProductId('choir')]: '$2.99',
  [getEffectProductId('morph')]: '$2.99',
};

const delayResponse = () =>
  new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));

const rejectWith = code =>
  Promise.reject(createCodedError(code, `Store stand-in: ${code}`));

/** Implements the EmberlarkPurchases interface (docs/unlocks.md) in JavaScript. */
export const createNativeStore = ({state, account, micApp, network}) => {
  const emitter = createModuleEmitter();
  const sendChangeEvent = () => emitter.emit('purchasesChanged');

  const connect = async () => {
    const {storeMode} = state.getValues();
    if (storeMode === 'slow') {
      await delayResponse();
    }
    if (storeMode === 'unreachable' || !(await network.isOnline())) {
      await rejectWith('storeUnavailable');
    }
  };

  const paymentHandlers = {
    succeed: productId => account.addPurchase(productId, 'purchased'),
    cancel: () => rejectWith('cancelled'),
    refuse: () => rejectWith('refused'),
    fail: () => rejectWith('storeUnavailable'),
    pending: productId => account.addPurchase(productId, 'pending'),
    slowSheet: productId =>
      delayResponse().then(() => account.addPurchase(productId, 'purchased')),
    lateSuccess: productId => {
      delayResponse().then(() => {
        account.grant(productId);
        sendChangeEvent();
      });
      return rejectWith('storeUnavailable');
    },
    // To the app, this is the same as being killed between paying and saving.
    noReply: productId => new Promise(() => account.grant(productId)),
  };

  const nativeModule = {
    getProducts: async productIds => {
      await connect();
      return productIds.map(productId => ({
        productId,
        price: PRICES[productId] ?? DEFAULT_PRICE,
      }));
    },

    purchase: async productId =>
      account.findActivePurchase(productId)
        ? rejectWith('alreadyOwned')
        : paymentHandlers[state.getValues().paymentOutcome](productId),

    queryPurchases: async () => {
      const purchases = [
        ...account.listPurchases(),
        ...micApp.listStorePurchases(),
      ];
      // Offline, a real store answers from its cache. An empty one is the hardest case.
      if (
        state.getValues().storeMode === 'emptyCache' ||
        !(await network.isOnline())
      ) {
        return [];
      }
      await connect();
      return purchases;
    },

    syncPurchases: async () => {
      await connect();
      if (state.getValues().storeMode === 'emptyCache') {
        state.setValues({storeMode: 'normal'});
      }
    },

    acknowledge: async token => {
      await connect();
      account.acknowledge(token);
    },

    readSiblingRecord: micApp.readRecord,

    publishRecord: async publishedRecord => state.setValues({publishedRecord}),

    addListener: emitter.addListener,
  };

  return {nativeModule, sendChangeEvent};
};
