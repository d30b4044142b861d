import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {
  getAccess,
  getUnlockKind,
  listUnlockedProductIds,
} from '../../../domain/entitlements/access';
import {findRow, SHARED_ROW_KEY} from '../../../domain/entitlements/ledger';

export const selectEntitlementRows = state => state.entitlements.ledger.rows;

const selectUnlockedProductIds = createSelector(
  [selectEntitlementRows],
  listUnlockedProductIds,
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isEqual}},
);

/** Decides access everywhere. The result keeps its identity until access changes. */
export const selectAccess = createSelector(
  [selectUnlockedProductIds],
  getAccess,
);

export const selectIsProductUnlocked = (state, productId) =>
  selectUnlockedProductIds(state).includes(productId);

/** Returns 'owned', 'shared', 'included', 'pending' or 'locked'. */
export const selectProductStatus = (state, productId) => {
  const {rows, pendingPurchases} = state.entitlements.ledger;
  const isPending = pendingPurchases.some(
    purchase => purchase.productId === productId,
  );
  return getUnlockKind(rows, productId) ?? (isPending ? 'pending' : 'locked');
};

/** The result of the last read of the mic app's record, or null before the first. */
export const selectRecordStatus = state =>
  state.entitlements.ledger.recordStatus;

export const selectSharedVerifiedAt = state =>
  findRow(selectEntitlementRows(state), SHARED_ROW_KEY)?.verifiedAt;

export const selectBuyingProductId = state =>
  state.entitlements.buyingProductId;

export const selectIsRestoring = state => state.entitlements.isRestoring;
