import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  findConflictingSlotIndex,
  isEffectLocked,
} from '../../../../domain/chain';
import {EFFECTS} from '../../../../domain/effects';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {
  Button,
  Card,
  CompactTextArea,
  Icon,
  IconBadge,
  Sheet,
  Text,
  Touchable,
} from '../../../common';
import styles from './style';

const EffectTile = ({
  effect,
  isSelected,
  isLocked,
  conflictingSlotIndex,
  onPress,
}) => {
  const isInUse = conflictingSlotIndex >= 0;
  const usage = isInUse && `In slot ${conflictingSlotIndex + 1}`;
  return (
    <Touchable
      label={[
        effect.name,
        isSelected && 'selected',
        isLocked && 'locked',
        usage,
      ]
        .filter(Boolean)
        .join(', ')}
      disabled={isInUse}
      onPress={onPress}
      style={styles.tile}>
      <CompactTextArea>
        <Card isSelected={isSelected} style={styles.card}>
          <IconBadge icon={effect.icon} isActive={isSelected} />
          <Text variant="smallLabel" isCentered>
            {effect.name}
          </Text>
          {isInUse && <Text variant="caption">{usage}</Text>}
          {isLocked && (
            <View style={styles.lock}>
              <Icon name="lock" size={15} color="accentPale" />
            </View>
          )}
        </Card>
      </CompactTextArea>
    </Touchable>
  );
};

/** Calls `onPick` with an effect type, or null for none, and `onUnlock` with a locked one. */
const EffectPicker = ({slots, slotIndex, onPick, onUnlock, onClose}) => {
  const access = useSelector(selectAccess);
  return (
    <Sheet isOpen title={`Effect for slot ${slotIndex + 1}`} onClose={onClose}>
      <View style={styles.grid}>
        {EFFECTS.map(effect => {
          const isLocked = isEffectLocked(effect.id, access);
          return (
            <EffectTile
              key={effect.id}
              effect={effect}
              isSelected={slots[slotIndex].effectType === effect.id}
              isLocked={isLocked}
              conflictingSlotIndex={findConflictingSlotIndex(
                slots,
                slotIndex,
                effect.id,
              )}
              onPress={() => (isLocked ? onUnlock : onPick)(effect.id)}
            />
          );
        })}
      </View>
      <Button icon="cancel" title="None" onPress={() => onPick(null)} />
    </Sheet>
  );
};

export default EffectPicker;
