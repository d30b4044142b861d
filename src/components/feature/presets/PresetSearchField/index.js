import {startTransition, useState} from 'react';
import {TextField} from '../../../common';

/** Holds the typed text itself, so that a keystroke never waits for the list to render. */
const PresetSearchField = ({onSearch}) => {
  const [query, setQuery] = useState('');
  const handleChangeText = text => {
    setQuery(text);
    startTransition(() => onSearch(text));
  };

  return (
    <TextField
      icon="magnify"
      label="Search presets"
      value={query}
      onChangeText={handleChangeText}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
};

export default PresetSearchField;
