import {memo} from 'react';
import {useSelector} from 'react-redux';
import {isChainLocked} from '../../../../domain/chain';
import {getMicModel} from '../../../../domain/mics';
import {FAVORITE_SLOTS, listEffectNames} from '../../../../domain/presets';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {selectFavoriteIds} from '../../../../stores/slices/presets/selectors';
import {IconButton, ListRow, Row, Text} from '../../../common';
import styles from './style';

const describeChain = chain =>
  [getMicModel(chain.micModelId)?.name, ...listEffectNames(chain)]
    .filter(Boolean)
    .join(' · ') || 'No effects';

const PresetRow = ({preset, isCurrent, onLoad, onOpenActions}) => {
  const isLocked = isChainLocked(preset.chain, useSelector(selectAccess));
  const favoriteIds = useSelector(selectFavoriteIds);
  const favoriteSlots = FAVORITE_SLOTS.filter(
    (slot, index) => favoriteIds[index] === preset.id,
  );

  return (
    <ListRow
      title={preset.name}
      subtitle={[describeChain(preset.chain), isCurrent && preset.description]
        .filter(Boolean)
        .join('\n')}
      label={[
        `Load ${preset.name}`,
        isCurrent && 'current',
        isLocked && 'partly locked',
      ]
        .filter(Boolean)
        .join(', ')}
      isSelected={isCurrent}
      trailingIcon={isLocked && 'lock'}
      onPress={() => onLoad(preset)}
      trailing={
        <Row style={styles.trailing}>
          {favoriteSlots.length > 0 && (
            <Text variant="smallLabel" color="accentLight">
              ★ {favoriteSlots.join(', ')}
            </Text>
          )}
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${preset.name}`}
            color="textMuted"
            onPress={() => onOpenActions(preset)}
          />
        </Row>
      }
    />
  );
};

export default memo(PresetRow);
