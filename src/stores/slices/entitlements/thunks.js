import {listPublishedProductIds} from '../../../domain/entitlements/access';
import {getProduct, PRODUCT_IDS} from '../../../domain/products';
import {
  readEntitlements,
  writeEntitlements,
} from '../../../services/database/entitlementRepository';
import {noticeShown} from '../../actions';
import {addCleanup, reportFailure} from '../../lifecycle';
import {
  createAccessChangeNotice,
  createPurchaseErrorNotice,
  createRestoreErrorNotice,
  createRestoreNotice,
  PENDING_NOTICE,
  SAVE_ERROR_NOTICE,
} from './notices';
import {
  selectBuyingProductId,
  selectEntitlementRows,
  selectIsProductUnlocked,
  selectIsRestoring,
  selectProductStatus,
} from './selectors';
import {
  cacheLoaded,
  purchaseFinished,
  purchaseStarted,
  reportReceived,
  restoreFinished,
  restoreStarted,
} from '.';

const showNoticeIfAny = notice => dispatch => {
  if (notice) {
    dispatch(noticeShown(notice));
  }
};

// Another app's product, or one that this version does not know, was not delivered here.
const needsAcknowledgement = ({productId, state, isAcknowledged}) =>
  state !== 'pending' && !isAcknowledged && Boolean(getProduct(productId));

const saveAndAcknowledge =
  (rows, reportedPurchases = []) =>
  async (dispatch, getState, {database, purchases}) => {
    try {
      await writeEntitlements(database, rows);
    } catch {
      dispatch(noticeShown(SAVE_ERROR_NOTICE));
      return;
    }
    const publishedProductIds = listPublishedProductIds(rows);
    // Every check repeats both steps, so a failure needs no handling here.
    await Promise.allSettled([
      ...reportedPurchases
        .filter(needsAcknowledgement)
        .map(({token}) => purchases.acknowledge(token)),
      publishedProductIds && purchases.publishUnlocks(publishedProductIds),
    ]);
  };

const handleReport = report => (dispatch, getState) => {
  const previousRows = selectEntitlementRows(getState());
  dispatch(reportReceived(report));
  const rows = selectEntitlementRows(getState());
  // A tapped Restore ends with one notice for all its reports.
  if (!selectIsRestoring(getState())) {
    dispatch(showNoticeIfAny(createAccessChangeNotice(previousRows, rows)));
  }
  if (rows.length > 0) {
    dispatch(saveAndAcknowledge(rows, report.purchases));
  }
};

// A failed quiet check is not shown: the cached unlocks stay in force.
const checkQuietly = purchases =>
  Promise.allSettled([purchases.restore({quiet: true})]);

/** Resolves once the cache is loaded. The first quiet check continues in the background. */
export const startEntitlements =
  () =>
  async (dispatch, getState, {appState, database, purchases}) => {
    await dispatch(
      reportFailure(
        'Your saved unlocks could not be read. They return when the store is reached.',
        async () => dispatch(cacheLoaded(await readEntitlements(database))),
      ),
    );
    dispatch(
      addCleanup(
        purchases.onEntitlementChange(report => dispatch(handleReport(report))),
        appState.subscribe(isForeground => {
          if (isForeground) {
            checkQuietly(purchases);
          }
        }),
      ),
    );
    checkQuietly(purchases);
  };

export const buyProduct =
  productId =>
  async (dispatch, getState, {purchases}) => {
    if (selectBuyingProductId(getState())) {
      return;
    }
    dispatch(purchaseStarted(productId));
    try {
      if (productId === PRODUCT_IDS.micModeling) {
        // It may have been bought in Emberlark Mics since the last check.
        await purchases.restore({quiet: true});
      }
      if (!selectIsProductUnlocked(getState(), productId)) {
        await purchases.buy(productId);
      }
      if (selectProductStatus(getState(), productId) === 'pending') {
        dispatch(noticeShown(PENDING_NOTICE));
      }
    } catch (error) {
      if (!selectIsProductUnlocked(getState(), productId)) {
        dispatch(showNoticeIfAny(createPurchaseErrorNotice(error.code)));
      }
    } finally {
      dispatch(purchaseFinished());
    }
  };

export const restorePurchases =
  () =>
  async (dispatch, getState, {purchases}) => {
    if (selectIsRestoring(getState())) {
      return;
    }
    const getRows = () => selectEntitlementRows(getState());
    const previousRows = getRows();
    dispatch(restoreStarted());
    const notice = await purchases.restore().then(
      () => createRestoreNotice(previousRows, getRows()),
      error => createRestoreErrorNotice(previousRows, getRows(), error.code),
    );
    dispatch(restoreFinished());
    dispatch(showNoticeIfAny(notice));
  };
