import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {maxFontScales} from '../../../../constants/theme';
import {FAVORITE_SLOTS} from '../../../../domain/presets';
import {selectFavoritePresets} from '../../../../stores/slices/presets/selectors';
import {Card, Text, Touchable} from '../../../common';
import styles from './style';

/** The four favorites, with those that hold `selectedPresetId` lit. Calls `onPress(slot, preset)`. */
const FavoriteBar = ({selectedPresetId, labelPrefix = 'Favorite', onPress}) => {
  const presets = useSelector(selectFavoritePresets);
  return (
    <View style={styles.bar}>
      {FAVORITE_SLOTS.map((slot, index) => {
        const preset = presets[index];
        const name = preset?.name ?? 'Empty';
        const isSelected =
          preset !== undefined && preset.id === selectedPresetId;
        return (
          <Touchable
            key={slot}
            label={`${labelPrefix} ${slot}: ${name}`}
            onPress={() => onPress(slot, preset)}
            style={styles.favorite}>
            <Card gradient={isSelected && 'selected'} style={styles.card}>
              <Text
                variant="heading"
                color={isSelected ? 'textOnAccent' : 'heading'}
                maxFontSizeMultiplier={maxFontScales.compact}>
                {slot}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'textOnAccent' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.name}>
                {name}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
};

export default FavoriteBar;
