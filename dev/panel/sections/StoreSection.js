import {useState, useSyncExternalStore} from 'react';
import {Chip, ChoiceGroup, Row, Text} from '../../../src/components/common';
import {MISSING_GRACE_MS} from '../../../src/domain/entitlements/ledger';
import {getProduct} from '../../../src/domain/products';
import {PanelRow, PanelSection, PanelSwitch} from '../parts';

const STORE_MODE_TITLES = {
  normal: 'Normal',
  unreachable: 'Unreachable',
  slow: '15 s late',
  emptyCache: 'Empty cache',
};

const PAYMENT_OUTCOME_TITLES = {
  succeed: 'Succeeds',
  cancel: 'Cancelled',
  refuse: 'Refused',
  fail: 'Fails',
  pending: 'Stays pending',
  slowSheet: 'Sheet open 15 s',
  lateSuccess: 'Fails, then charges',
  noReply: 'Charges, no reply',
};

const RECORD_MODE_TITLES = {
  valid: 'Valid',
  appMissing: 'App absent',
  recordMissing: 'Missing',
  damaged: 'Damaged',
  tooLarge: 'Over 64 kB',
  newerVersion: 'Newer',
  untrustedSigner: 'Other signer',
  unreadable: 'Read fails',
  extraProducts: 'Lists everything',
};

const Choice = ({label, titles, ...props}) => (
  <>
    <Text variant="caption">{label}</Text>
    <ChoiceGroup
      label={label}
      options={Object.entries(titles).map(([value, title]) => ({value, title}))}
      {...props}
    />
  </>
);

const PurchaseRow = ({purchase, controls}) => {
  const {productId, state, isAcknowledged} = purchase;
  const {name} = getProduct(productId);
  const actions =
    state === 'pending'
      ? {Approve: controls.grant, Decline: controls.remove}
      : {Refund: controls.refund, Drop: controls.remove};

  return (
    <PanelRow label={name} hint={isAcknowledged ? 'acknowledged' : state}>
      {Object.entries(actions).map(([title, runAction]) => (
        <Chip
          key={title}
          title={title}
          label={`${title} ${name}`}
          onPress={() => runAction(productId)}
        />
      ))}
    </PanelRow>
  );
};

const StoreScenarios = ({state, controls}) => (
  <>
    <Choice
      label="The store’s answers"
      titles={STORE_MODE_TITLES}
      value={state.storeMode}
      onChange={controls.setStoreMode}
    />
    <Choice
      label="The next payment"
      titles={PAYMENT_OUTCOME_TITLES}
      value={state.paymentOutcome}
      onChange={controls.setPaymentOutcome}
    />
    <Choice
      label="The record of Emberlark Mics"
      titles={RECORD_MODE_TITLES}
      value={state.micAppRecordMode}
      onChange={controls.micApp.setRecordMode}
    />
    <PanelSwitch
      label="Store reports the mic app"
      value={state.isMicAppReportedByStore}
      onChange={controls.micApp.setReportedByStore}
    />
    {state.purchases
      .filter(purchase => purchase.state !== 'refunded')
      .map(purchase => (
        <PurchaseRow
          key={purchase.token}
          purchase={purchase}
          controls={controls}
        />
      ))}
    <Text variant="caption">The app learns of these at its next check.</Text>
    <Row>
      <Chip title="Send change event" onPress={controls.sendChangeEvent} />
      <Chip
        title="Skip 3 days"
        onPress={() => controls.advanceClock(MISSING_GRACE_MS)}
      />
    </Row>
    <Text variant="caption">
      Published for Emberlark Amps: {state.publishedRecord ?? 'nothing'}
    </Text>
  </>
);

const StoreSection = ({controls}) => {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const [isExpanded, setIsExpanded] = useState(false);

  const setOwnedInMicApp = isOwned => {
    if (isOwned) {
      controls.micApp.buy();
    } else {
      controls.micApp.refund();
    }
    // On a phone, coming back from the other app starts this check.
    controls.sendChangeEvent();
  };

  return (
    <PanelSection title="Store account" icon="cart">
      <Row>
        <Chip title="Unlock everything" onPress={controls.unlockEverything} />
        <Chip title="Refund all" onPress={controls.refundEverything} />
      </Row>
      <PanelSwitch
        label="Bought in Emberlark Mics"
        hint="The sibling app shares mic modeling"
        value={state.micAppPurchaseState === 'purchased'}
        onChange={setOwnedInMicApp}
      />
      <PanelSwitch
        label="Show store scenarios"
        value={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && <StoreScenarios state={state} controls={controls} />}
    </PanelSection>
  );
};

export default StoreSection;
