import {createSlice, original} from '@reduxjs/toolkit';
import {applyReport, EMPTY_LEDGER} from '../../../domain/entitlements/ledger';

const entitlementsSlice = createSlice({
  name: 'entitlements',
  initialState: {
    ledger: EMPTY_LEDGER,
    buyingProductId: null,
    isRestoring: false,
  },
  reducers: {
    cacheLoaded: (state, {payload: rows}) => {
      state.ledger.rows = rows;
    },
    reportReceived: (state, {payload: report}) => {
      state.ledger = applyReport(original(state.ledger), report);
    },
    purchaseStarted: (state, {payload: productId}) => {
      state.buyingProductId = productId;
    },
    purchaseFinished: state => {
      state.buyingProductId = null;
    },
    restoreStarted: state => {
      state.isRestoring = true;
    },
    restoreFinished: state => {
      state.isRestoring = false;
    },
  },
});

export const {
  cacheLoaded,
  reportReceived,
  purchaseStarted,
  purchaseFinished,
  restoreStarted,
  restoreFinished,
} = entitlementsSlice.actions;

export default entitlementsSlice.reducer;
