import {useIsFocused, useNavigation} from '@react-navigation/native';
import chunk from 'lodash/chunk';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {isEffectLocked} from '../../../../domain/chain';
import {getEffectProductId} from '../../../../domain/products';
import useChain from '../../../../hooks/useChain';
import useOpenStore from '../../../../hooks/useOpenStore';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import EffectPicker from '../EffectPicker';
import SlotCard from '../SlotCard';
import MicSlot from './MicSlot';
import styles from './style';

/** The four slots and the mic of a track, or of Live if `trackId` is undefined. */
const ChainPanel = ({trackId}) => {
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const access = useSelector(selectAccess);
  const {chain, editChain} = useChain(trackId);
  const [pickerSlotIndex, setPickerSlotIndex] = useState(null);
  // The picker hides while the Store covers this screen, and is still open on return.
  const isFocused = useIsFocused();

  const unlockEffect = effectType => openStore(getEffectProductId(effectType));
  const closePicker = () => setPickerSlotIndex(null);
  const pickEffect = effectType => {
    editChain({type: 'setEffect', index: pickerSlotIndex, effectType});
    closePicker();
  };

  return (
    <>
      {chunk(chain.slots, 2).map(rowSlots => (
        <View key={rowSlots[0].index} style={styles.row}>
          {rowSlots.map(slot => (
            <SlotCard
              key={slot.index}
              slot={slot}
              isLocked={isEffectLocked(slot.effectType, access)}
              onPick={() => setPickerSlotIndex(slot.index)}
              onEdit={() =>
                navigation.navigate(ROUTE_NAMES.effectEditor, {
                  trackId,
                  effectType: slot.effectType,
                })
              }
              onToggle={() =>
                editChain({type: 'toggleBypass', index: slot.index})
              }
              onUnlock={() => unlockEffect(slot.effectType)}
            />
          ))}
        </View>
      ))}
      <MicSlot chain={chain} trackId={trackId} />
      {pickerSlotIndex !== null && isFocused && (
        <EffectPicker
          slots={chain.slots}
          slotIndex={pickerSlotIndex}
          onPick={pickEffect}
          onUnlock={unlockEffect}
          onClose={closePicker}
        />
      )}
    </>
  );
};

export default ChainPanel;
