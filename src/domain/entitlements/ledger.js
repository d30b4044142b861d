import {ALL_PRODUCT_IDS, PRODUCT_IDS} from '../products';
import {MIC_APP_PRODUCT_ID} from './siblingRecord';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** How long a purchase must be absent from every online quiet check before it ends. */
export const MISSING_GRACE_MS = 3 * MS_PER_DAY;

/** An Ask to Buy request lapses after this long. StoreKit reports neither that nor a refusal. */
export const APPROVAL_TIMEOUT_MS = MS_PER_DAY;

export const SHARED_ROW_KEY = {
  productId: PRODUCT_IDS.micModeling,
  source: 'shared',
};

const ROW_KEYS_BY_STORE_PRODUCT_ID = {
  ...Object.fromEntries(
    ALL_PRODUCT_IDS.map(productId => [productId, {productId, source: 'store'}]),
  ),
  [MIC_APP_PRODUCT_ID]: SHARED_ROW_KEY,
};

const UNGRANTED_ROW = {
  isGrantedByStore: false,
  isGrantedByRecord: false,
  missingSince: null,
};

export const EMPTY_LEDGER = {
  // One per product and source that was ever granted. Only these are persisted.
  rows: [],
  pendingPurchases: [],
  recordStatus: null,
  // The sequence number of the newest conclusive report, by store product ID, 'record' and 'pending'.
  sequences: {},
};

const getElapsedMs = (since, now) => Date.parse(now) - Date.parse(since);

export const findRow = (rows, {productId, source}) =>
  rows.find(row => row.productId === productId && row.source === source);

const updateRow = (ledger, rowKey, changes) => {
  const previousRow = findRow(ledger.rows, rowKey);
  const row = {...rowKey, ...UNGRANTED_ROW, ...previousRow, ...changes};
  const owned = row.isGrantedByStore || row.isGrantedByRecord;
  if (!owned && !previousRow) {
    return ledger;
  }
  const otherRows = ledger.rows.filter(otherRow => otherRow !== previousRow);
  return {...ledger, rows: [...otherRows, {...row, owned}]};
};

const isSuperseded = (ledger, subject, report) =>
  report.sequence < (ledger.sequences[subject] ?? 0);

const setSequence = (ledger, subject, report) => ({
  ...ledger,
  sequences: {...ledger.sequences, [subject]: report.sequence},
});

const applyRecordReport = (ledger, report) => {
  if (isSuperseded(ledger, 'record', report)) {
    return ledger;
  }
  const {recordStatus, receivedAt} = report;
  // Any other status grants nothing and revokes nothing.
  const changesByStatus = {
    owned: {isGrantedByRecord: true, verifiedAt: receivedAt},
    notOwned: {isGrantedByRecord: false},
  };
  return updateRow(
    {...setSequence(ledger, 'record', report), recordStatus},
    SHARED_ROW_KEY,
    changesByStatus[recordStatus],
  );
};

// A store's cache can come back empty, so one absence only starts the grace period.
const applyAbsence = (ledger, rowKey, receivedAt) => {
  const row = findRow(ledger.rows, rowKey);
  if (!row?.isGrantedByStore) {
    return ledger;
  }
  const missingSince = row.missingSince ?? receivedAt;
  return updateRow(ledger, rowKey, {
    missingSince,
    isGrantedByStore: getElapsedMs(missingSince, receivedAt) < MISSING_GRACE_MS,
  });
};

const applyStoreReportToProduct = (ledger, report, storeProductId) => {
  if (isSuperseded(ledger, storeProductId, report)) {
    return ledger;
  }
  const rowKey = ROW_KEYS_BY_STORE_PRODUCT_ID[storeProductId];
  // A product that was refunded and bought again is listed twice.
  const states = report.purchases
    .filter(purchase => purchase.productId === storeProductId)
    .map(purchase => purchase.state);

  if (states.includes('purchased')) {
    return updateRow(setSequence(ledger, storeProductId, report), rowKey, {
      isGrantedByStore: true,
      verifiedAt: report.receivedAt,
      missingSince: null,
    });
  }
  if (states.includes('refunded') || report.kind === 'restore') {
    return updateRow(setSequence(ledger, storeProductId, report), rowKey, {
      isGrantedByStore: false,
    });
  }
  return report.kind === 'quietCheck'
    ? applyAbsence(ledger, rowKey, report.receivedAt)
    : ledger;
};

const isStillPending = (pendingPurchase, report) => {
  const isReportedAgain = report.purchases.some(
    ({productId, state}) =>
      productId === pendingPurchase.productId && state !== 'refunded',
  );
  if (isReportedAgain) {
    return false;
  }
  // Play lists a pending purchase until it is declined. StoreKit's has no token and is never listed.
  return pendingPurchase.token
    ? !['restore', 'quietCheck'].includes(report.kind)
    : getElapsedMs(pendingPurchase.since, report.receivedAt) <
        APPROVAL_TIMEOUT_MS;
};

const applyPendingPurchases = (ledger, report) => {
  if (isSuperseded(ledger, 'pending', report)) {
    return ledger;
  }
  return {
    ...setSequence(ledger, 'pending', report),
    pendingPurchases: [
      ...ledger.pendingPurchases.filter(pendingPurchase =>
        isStillPending(pendingPurchase, report),
      ),
      ...report.purchases
        .filter(purchase => purchase.state === 'pending')
        .map(purchase => ({...purchase, since: report.receivedAt})),
    ],
  };
};

/** Returns the ledger after a report of the purchases service. docs/unlocks.md lists the rules. */
export const applyReport = (ledger, report) =>
  report.kind === 'record'
    ? applyRecordReport(ledger, report)
    : Object.keys(ROW_KEYS_BY_STORE_PRODUCT_ID).reduce(
        (updatedLedger, storeProductId) =>
          applyStoreReportToProduct(updatedLedger, report, storeProductId),
        applyPendingPurchases(ledger, report),
      );
