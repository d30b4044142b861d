import difference from 'lodash/difference';
import {
  getUnlockKind,
  listUnlockedProductIds,
} from '../../../domain/entitlements/access';
import {getProduct} from '../../../domain/products';

const PURCHASE_ERROR_MESSAGES = {
  refused: 'The store refused the purchase. Check your payment method there.',
  productUnavailable: 'This unlock is not on sale in your store right now.',
  alreadyOwned: 'The store says you already own this. Tap Restore to get it.',
  storeUnavailable: 'Could not reach the store. Please try again later.',
};

const SHARED_GAIN_MESSAGE = 'Mic modeling is unlocked through Emberlark Mics.';

const SHARED_LOSS_MESSAGE =
  'Mic modeling is locked: it is no longer owned in Emberlark Mics. Your presets and tracks keep their mics.';

export const PENDING_NOTICE = {
  kind: 'info',
  message: 'Your purchase is pending. It unlocks when the store confirms it.',
};

export const SAVE_ERROR_NOTICE = {
  kind: 'error',
  message:
    'Your unlocks work, but could not be saved for offline use. Free some storage.',
};

/** Returns the products that `rows` unlock by `unlockKind` and that `otherRows` leave locked. */
const listExtraProductIds = (rows, otherRows, unlockKind) =>
  difference(
    listUnlockedProductIds(rows),
    listUnlockedProductIds(otherRows),
  ).filter(productId => getUnlockKind(rows, productId) === unlockKind);

const hasExtraSharedUnlock = (rows, otherRows) =>
  listExtraProductIds(rows, otherRows, 'shared').length > 0;

const describeProducts = (heading, productIds) =>
  productIds.length > 0 &&
  `${heading}: ${productIds.map(id => getProduct(id).name).join(', ')}.`;

const describeLosses = (previousRows, rows) =>
  [
    hasExtraSharedUnlock(previousRows, rows) && SHARED_LOSS_MESSAGE,
    describeProducts(
      'No longer owned in this store account',
      listExtraProductIds(previousRows, rows, 'owned'),
    ),
  ].filter(Boolean);

const createNotice = (kind, sentences) => {
  const message = sentences.filter(Boolean).join(' ');
  return message ? {kind, message} : null;
};

/** Returns null if access is unchanged. */
export const createAccessChangeNotice = (previousRows, rows) => {
  const losses = describeLosses(previousRows, rows);
  return createNotice(losses.length > 0 ? 'info' : 'success', [
    hasExtraSharedUnlock(rows, previousRows) && SHARED_GAIN_MESSAGE,
    describeProducts(
      'Unlocked',
      listExtraProductIds(rows, previousRows, 'owned'),
    ),
    ...losses,
  ]);
};

export const createRestoreNotice = (previousRows, rows) => {
  const restored = [
    describeProducts('Restored', listExtraProductIds(rows, [], 'owned')),
    hasExtraSharedUnlock(rows, []) && SHARED_GAIN_MESSAGE,
  ];
  const losses = describeLosses(previousRows, rows);
  return restored.some(Boolean)
    ? createNotice('success', [...restored, ...losses])
    : createNotice('info', [
        'Nothing to restore for this store account.',
        ...losses,
      ]);
};

/** The record can still have changed access, since reading it needs no store. */
export const createRestoreErrorNotice = (previousRows, rows, errorCode) => {
  const changeNotice = createAccessChangeNotice(previousRows, rows);
  return errorCode === 'cancelled'
    ? changeNotice
    : createNotice('error', [
        'Could not reach the store. Check your connection and try again.',
        changeNotice?.message,
      ]);
};

export const createPurchaseErrorNotice = errorCode =>
  errorCode === 'cancelled'
    ? null
    : createNotice('error', [
        PURCHASE_ERROR_MESSAGES[errorCode] ??
          PURCHASE_ERROR_MESSAGES.storeUnavailable,
      ]);
