export * from './selectors';
export {default} from './slice';
export {buyProduct, restorePurchases, startEntitlements} from './thunks';
