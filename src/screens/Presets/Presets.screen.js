import {useCallback, useMemo, useState} from 'react';
import {FlatList, Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Chip,
  FilterBar,
  Screen,
  StatusView,
  Text,
} from '../../components/common';
import PresetActionSheet from '../../components/feature/presets/PresetActionSheet';
import PresetRow from '../../components/feature/presets/PresetRow';
import PresetSearchField from '../../components/feature/presets/PresetSearchField';
import {PRESET_CATEGORIES, searchPresets} from '../../domain/presets';
import usePresetActions from '../../hooks/usePresetActions';
import {
  selectCurrentPreset,
  selectIsChainEdited,
  selectPresetSearchIndex,
} from '../../stores/slices/presets/selectors';
import {loadPreset} from '../../stores/slices/presets/thunks';
import styles from './Presets.style';

const CATEGORY_OPTIONS = [
  {value: null, title: 'All'},
  ...PRESET_CATEGORIES.map(category => ({value: category, title: category})),
];

const NO_MATCH = {
  icon: 'magnify',
  title: 'No preset matches',
  message: 'Try another name, an effect or another category.',
};

const NO_USER_PRESETS = {
  icon: 'content-save-outline',
  title: 'No presets of your own yet',
  message: 'Build a chain on Live, then tap Save as.',
};

const describeCounts = presets => {
  const factoryCount = presets.filter(preset => preset.isFactory).length;
  return `${factoryCount} factory · ${presets.length - factoryCount} of your own`;
};

const PresetsScreen = () => {
  const dispatch = useDispatch();
  const {saveChain, saveChainAs} = usePresetActions();
  const searchIndex = useSelector(selectPresetSearchIndex);
  const currentPreset = useSelector(selectCurrentPreset);
  const isEdited = useSelector(selectIsChainEdited);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const [actionPreset, setActionPreset] = useState(null);

  const presets = useMemo(
    () => searchPresets(searchIndex, {query, category}),
    [searchIndex, query, category],
  );

  const handleLoad = useCallback(
    preset => dispatch(loadPreset(preset)),
    [dispatch],
  );
  const openActions = useCallback(preset => {
    Keyboard.dismiss();
    setActionPreset(preset);
  }, []);
  const renderPreset = useCallback(
    ({item}) => (
      <PresetRow
        preset={item}
        isCurrent={item === currentPreset}
        onLoad={handleLoad}
        onOpenActions={openActions}
      />
    ),
    [currentPreset, handleLoad, openActions],
  );

  return (
    <Screen
      title="Presets"
      isScrollable={false}
      headerRight={
        <>
          <Chip title="Save" isSelected={isEdited} onPress={saveChain} />
          <Chip title="Save as" onPress={saveChainAs} />
        </>
      }>
      <PresetSearchField onSearch={setQuery} />
      <FilterBar
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <FlatList
        data={presets}
        renderItem={renderPreset}
        ListHeaderComponent={
          presets.length > 0 ? (
            <Text variant="caption">{describeCounts(presets)}</Text>
          ) : null
        }
        ListEmptyComponent={
          <StatusView {...(query.trim() ? NO_MATCH : NO_USER_PRESETS)} />
        }
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {actionPreset && (
        <PresetActionSheet
          preset={actionPreset}
          onClose={() => setActionPreset(null)}
        />
      )}
    </Screen>
  );
};

export default PresetsScreen;
