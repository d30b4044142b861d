import {View} from 'react-native';
import {getEffect} from '../../../../domain/effects';
import {summarizeSlot} from '../../../../domain/slotSummary';
import {
  Card,
  Chip,
  CompactTextArea,
  IconBadge,
  IconButton,
  Text,
  Toggle,
  Touchable,
} from '../../../common';
import styles from './style';

const EMPTY_EFFECT = {name: 'Empty', icon: 'plus'};

const SlotCard = ({slot, isLocked, onPick, onEdit, onToggle, onUnlock}) => {
  const effect = getEffect(slot.effectType);
  const {name, icon} = effect ?? EMPTY_EFFECT;
  const isEditable = Boolean(effect) && !isLocked;
  const isActive = isEditable && !slot.bypass;
  const slotNumber = slot.index + 1;

  return (
    <CompactTextArea>
      <Card isActive={isActive} style={styles.card}>
        <Touchable
          label={`Slot ${slotNumber}: ${name}${isLocked ? ', locked' : ''}`}
          accessibilityHint="Chooses an effect"
          onPress={onPick}
          onLongPress={isEditable ? onEdit : onPick}
          style={styles.body}>
          <IconBadge icon={icon} isActive={isActive} size={32} />
          <View>
            <Text variant="label" color={isActive ? 'text' : 'textMuted'}>
              <Text color="textMuted">{slotNumber} </Text>
              {name}
            </Text>
            <Text variant="caption" style={styles.summary}>
              {effect ? summarizeSlot(slot) : 'Add an effect'}
            </Text>
          </View>
        </Touchable>
        {isLocked && (
          <Chip
            icon="lock"
            title="Unlock"
            label={`Unlock ${name}`}
            onPress={onUnlock}
            style={styles.topControl}
          />
        )}
        {isEditable && (
          <>
            <Toggle
              label={name}
              value={isActive}
              onChange={onToggle}
              style={styles.topControl}
            />
            <IconButton
              icon="tune-variant"
              label={`Edit ${name}`}
              color="textMuted"
              size={38}
              onPress={onEdit}
              style={styles.editButton}
            />
          </>
        )}
      </Card>
    </CompactTextArea>
  );
};

export default SlotCard;
