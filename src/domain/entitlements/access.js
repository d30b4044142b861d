import {EFFECTS} from '../effects';
import {
  ALL_PRODUCT_IDS,
  getEffectProductId,
  getProduct,
  PRODUCT_IDS,
} from '../products';
import {findRow} from './ledger';

const isOwned = (rows, productId, source) =>
  findRow(rows, {productId, source})?.owned ?? false;

/** Returns how a product is unlocked ('owned', 'shared' or 'included'), or null if it is locked. */
export const getUnlockKind = (rows, productId) => {
  if (isOwned(rows, productId, 'store')) {
    return 'owned';
  }
  if (isOwned(rows, productId, 'shared')) {
    return 'shared';
  }
  const {includedInProductId} = getProduct(productId);
  return isOwned(rows, includedInProductId, 'store') ? 'included' : null;
};

export const listUnlockedProductIds = rows =>
  ALL_PRODUCT_IDS.filter(productId => getUnlockKind(rows, productId));

export const getAccess = unlockedProductIds => {
  const isUnlocked = productId => unlockedProductIds.includes(productId);
  return {
    unlockedEffectTypes: EFFECTS.filter(
      effect => effect.isFree || isUnlocked(getEffectProductId(effect.id)),
    ).map(effect => effect.id),
    hasMicModeling: isUnlocked(PRODUCT_IDS.micModeling),
    hasRecorder: isUnlocked(PRODUCT_IDS.recorder),
    hasStudioEditor: isUnlocked(PRODUCT_IDS.studio),
    hasLooper: isUnlocked(PRODUCT_IDS.looper),
  };
};

/**
 * Returns the effect products to publish for sibling apps, or null until the store has reported
 * one: after a reinstall, an empty record would revoke what the earlier record granted.
 */
export const listPublishedProductIds = rows => {
  const effectRows = rows.filter(
    row => getProduct(row.productId)?.group === 'effects',
  );
  return effectRows.length === 0
    ? null
    : effectRows.filter(row => row.owned).map(row => row.productId);
};
