import range from 'lodash/range';
import {useSelector} from 'react-redux';
import {
  Button,
  ChoiceGroup,
  Screen,
  Section,
  StatusView,
  Text,
  Toggle,
} from '../../components/common';
import EffectDisplay from '../../components/feature/editor/EffectDisplay';
import EqControls from '../../components/feature/editor/EqControls';
import ParamChoices from '../../components/feature/editor/ParamChoices';
import ParamKnobs from '../../components/feature/editor/ParamKnobs';
import SlotKeyPicker from '../../components/feature/editor/SlotKeyPicker';
import TrackMonitorNotice from '../../components/feature/live/TrackMonitorNotice';
import LockedScreen from '../../components/feature/store/LockedScreen';
import {isEffectLocked, SLOT_COUNT} from '../../domain/chain';
import {getEffect} from '../../domain/effects';
import {hasKeyParams} from '../../domain/engineChain';
import {sortByProcessingOrder} from '../../domain/processingOrder';
import {getEffectProductId} from '../../domain/products';
import useChain from '../../hooks/useChain';
import {selectAccess} from '../../stores/slices/entitlements/selectors';

const POSITION_OPTIONS = range(SLOT_COUNT).map(index => ({
  value: index,
  title: `${index + 1}`,
  label: `Move to slot ${index + 1}`,
}));

const EffectEditorScreen = ({navigation, route}) => {
  const {trackId, effectType} = route.params;
  const {chain, editChain} = useChain(trackId);
  const access = useSelector(selectAccess);
  const effect = getEffect(effectType);
  const slot = chain.slots.find(
    candidate => candidate.effectType === effectType,
  );

  // A pedal can load another preset, and a refund can lock the effect, while this screen is open.
  if (!slot) {
    return (
      <Screen title={effect.name}>
        <StatusView
          icon={effect.icon}
          title={`This preset has no ${effect.name}`}
          actionTitle="Back to the chain"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  if (isEffectLocked(effectType, access)) {
    return (
      <LockedScreen
        title={effect.name}
        productId={getEffectProductId(effectType)}
      />
    );
  }

  const editSlot = edit => editChain({...edit, index: slot.index});
  const setParam = (name, value) => editSlot({type: 'setParam', name, value});
  const isProcessedEarlier =
    sortByProcessingOrder(chain.slots).indexOf(slot) < slot.index;
  const Controls = effectType === 'eq' ? EqControls : ParamKnobs;

  return (
    <Screen
      title={effect.name}
      headerRight={
        <Toggle
          label={effect.name}
          value={!slot.bypass}
          onChange={() => editSlot({type: 'toggleBypass'})}
        />
      }
      footer={
        <Button
          icon="restore"
          title="Reset"
          onPress={() => editSlot({type: 'resetParams'})}
        />
      }>
      <Text color="textMuted">{effect.description}</Text>
      {!trackId && <TrackMonitorNotice />}
      {!trackId && <EffectDisplay slot={slot} slots={chain.slots} />}
      <Controls slot={slot} onChange={setParam} />
      <ParamChoices slot={slot} onChange={setParam} />
      {hasKeyParams(slot) && (
        <SlotKeyPicker slot={slot} isLive={!trackId} onChange={setParam} />
      )}
      <Section title="Position in chain">
        <ChoiceGroup
          label="Position in chain"
          options={POSITION_OPTIONS}
          columnCount={SLOT_COUNT}
          value={slot.index}
          onChange={toIndex => editSlot({type: 'moveSlot', toIndex})}
        />
        {isProcessedEarlier && (
          <Text variant="caption">
            {effect.name} needs a single voice, so it runs just before Choir and
            shapes every harmony.
          </Text>
        )}
      </Section>
    </Screen>
  );
};

export default EffectEditorScreen;
