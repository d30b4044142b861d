import {
  MAX_RECORD_BYTES,
  MIC_APP_ID,
  MIC_APP_PRODUCT_ID,
} from '../../src/domain/entitlements/siblingRecord';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';

export const INITIAL_MIC_APP_STATE = {
  // 'none', 'purchased' or 'refunded'.
  micAppPurchaseState: 'none',
  // A key of RECORD_SERIALIZERS, 'unreadable', or a status of readSiblingRecord.
  micAppRecordMode: 'appMissing',
  isMicAppReportedByStore: false,
};

const RECORD_SERIALIZERS = {
  valid: record => JSON.stringify(record),
  damaged: record => JSON.stringify(record).slice(0, -2),
  tooLarge: record => JSON.stringify(record).padEnd(MAX_RECORD_BYTES + 1),
  newerVersion: record => JSON.stringify({...record, version: 2}),
  extraProducts: record =>
    JSON.stringify({
      ...record,
      productIds: [...record.productIds, ...ALL_PRODUCT_IDS],
    }),
};

/** Stands in for Emberlark Mics on the same phone. `state` has getValues() and setValues(changes). */
export const createMicApp = state => {
  const setPurchaseState = micAppPurchaseState =>
    state.setValues({micAppPurchaseState});

  const setRecordMode = micAppRecordMode => state.setValues({micAppRecordMode});

  const createRecord = () => ({
    version: 1,
    appId: MIC_APP_ID,
    updatedAt: new Date().toISOString(),
    productIds:
      state.getValues().micAppPurchaseState === 'purchased'
        ? [MIC_APP_PRODUCT_ID]
        : [],
  });

  return {
    /** Installs the mic app and buys its mics, which marks mic modeling as shared. */
    buy: () => {
      setPurchaseState('purchased');
      setRecordMode('valid');
    },
    refund: () => setPurchaseState('refunded'),
    /** Drops the purchase without a trace, as Play does after a refund. */
    removePurchase: () => setPurchaseState('none'),
    setRecordMode,
    setReportedByStore: isMicAppReportedByStore =>
      state.setValues({isMicAppReportedByStore}),

    listStorePurchases: () => {
      const {isMicAppReportedByStore, micAppPurchaseState} = state.getValues();
      const purchase = {
        productId: MIC_APP_PRODUCT_ID,
        state: micAppPurchaseState,
        token: 'mic-app-token',
        isAcknowledged: false,
      };
      return isMicAppReportedByStore && micAppPurchaseState !== 'none'
        ? [purchase]
        : [];
    },

    readRecord: async (appId, maxBytes) => {
      const mode =
        appId === MIC_APP_ID
          ? state.getValues().micAppRecordMode
          : 'appMissing';
      if (mode === 'unreadable') {
        throw new Error('Mic app stand-in: the provider crashed');
      }
      const text = RECORD_SERIALIZERS[mode]?.(createRecord());
      if (!text) {
        return {status: mode};
      }
      return text.length > maxBytes
        ? {status: 'tooLarge'}
        : {status: 'found', text};
    },
  };
};
