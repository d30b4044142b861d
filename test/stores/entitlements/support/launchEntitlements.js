import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import {createDevPurchases} from '../../../../dev/store';
import {createDatabase} from '../../../../src/services/database';
import {readEntitlements} from '../../../../src/services/database/entitlementRepository';
import {createPurchasesService} from '../../../../src/services/purchases';
import {appStopped, noticeShown} from '../../../../src/stores/actions';
import entitlements from '../../../../src/stores/slices/entitlements';
import {selectProductStatus} from '../../../../src/stores/slices/entitlements/selectors';
import {
  buyProduct,
  restorePurchases,
  startEntitlements,
} from '../../../../src/stores/slices/entitlements/thunks';
import {createSqliteConnection} from '../../../support/sqliteConnection';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

// The response is computed at the call. While app.isHoldingResponses, it waits in `heldResponses`.
const createHoldingModule = (app, {addListener, ...functions}) => ({
  ...mapValues(functions, (_, name) => async (...args) => {
    const response = app.nativeModule[name](...args);
    if (app.isHoldingResponses) {
      const release = new Promise(resolve => app.heldResponses.push(resolve));
      await Promise.allSettled([response, release]);
    }
    return response;
  }),
  addListener: (...args) => app.subscriptions.push(addListener(...args)),
});

const createStore = (services, onNotice) => {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: noticeShown,
    effect: ({payload}) => onNotice(payload),
  });
  return configureStore({
    reducer: {entitlements},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}).prepend(
        listeners.middleware,
      ),
  });
};

/**
 * Runs the entitlements slice alone, over the real purchases service, the stand-in store and SQLite.
 * Needs Jest's fake timers. `prepare` receives the stand-in's controls before the first launch.
 */
export const launchEntitlements = async prepare => {
  const network = {isOnline: async () => app.isOnline};
  const {controls, nativeModule} = createDevPurchases({network});
  const connection = createSqliteConnection();
  const database = createDatabase(async () => connection);
  let store;
  let notifyAppState;

  const runAndFlush =
    action =>
    (...args) => {
      action(...args);
      return flushPromises();
    };

  const kill = () => {
    store?.dispatch(appStopped());
    app.subscriptions.splice(0).forEach(subscription => subscription.remove());
    app.heldResponses = [];
    app.notices = [];
    // clearAllTimers also rewinds the clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
  };

  const start = () => {
    const services = {
      database,
      purchases: createPurchasesService(
        createHoldingModule(app, nativeModule),
        {network},
      ),
      appState: {
        subscribe: listener => {
          notifyAppState = listener;
          return () => {};
        },
      },
    };
    store = createStore(services, notice => app.notices.push(notice));
    return store.dispatch(startEntitlements());
  };

  const app = {
    controls,
    nativeModule,
    isOnline: true,
    isHoldingResponses: false,
    subscriptions: [],
    getState: () => store.getState(),
    getStatus: productId => selectProductStatus(store.getState(), productId),
    loadSavedRows: () => readEntitlements(database),
    setDatabaseReadOnly: isReadOnly =>
      database.run(`PRAGMA query_only = ${isReadOnly}`),
    buy: runAndFlush(productId => store.dispatch(buyProduct(productId))),
    restore: runAndFlush(() => store.dispatch(restorePurchases())),
    enterForeground: runAndFlush(() => notifyAppState(true)),
    sendChangeEvent: runAndFlush(controls.sendChangeEvent),
    releaseResponse: runAndFlush(index =>
      app.heldResponses.splice(index, 1)[0]?.(),
    ),
    relaunch: async () => {
      kill();
      await start();
      await flushPromises();
    },
  };

  prepare?.(controls);
  await app.relaunch();
  return app;
};

/** Starts a quiet check whose responses arrive only when the returned function is called. */
export const startDelayedCheck = async app => {
  app.isHoldingResponses = true;
  await app.enterForeground();
  app.isHoldingResponses = false;
  return () => {
    app.heldResponses.splice(0).forEach(release => release());
    return flushPromises();
  };
};
