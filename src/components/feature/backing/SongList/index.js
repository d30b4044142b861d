import compact from 'lodash/compact';
import {useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {normalizeSearchText} from '../../../../domain/names';
import {formatTime} from '../../../../domain/recorder/timeline';
import {ListRow, StatusView, TextField} from '../../../common';
import styles from './style';

const describeSong = ({artist, durationSec, isProtected, isCloudOnly}) =>
  compact([
    artist,
    formatTime(durationSec),
    isProtected && 'Protected',
    isCloudOnly && 'Not downloaded',
  ]).join(' · ');

/** The music library, for phones that have no song picker of their own. */
const SongList = ({songs, onPick}) => {
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () =>
      songs.map(({title, artist}) =>
        normalizeSearchText(compact([title, artist]).join(' ')),
      ),
    [songs],
  );
  const normalizedQuery = normalizeSearchText(query.trim());
  const matchingSongs = songs.filter((song, index) =>
    searchTexts[index].includes(normalizedQuery),
  );

  return (
    <>
      <TextField
        label="Search songs"
        icon="magnify"
        value={query}
        onChangeText={setQuery}
        returnKeyType="search"
      />
      <FlatList
        data={matchingSongs}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        renderItem={({item: song}) => (
          <ListRow
            icon={song.isProtected ? 'lock' : 'music'}
            title={song.title}
            subtitle={describeSong(song)}
            onPress={() => onPick(song)}
          />
        )}
        ListEmptyComponent={
          <StatusView
            icon="music-off"
            title="No songs found"
            message={
              songs.length > 0
                ? 'Try another title or artist.'
                : 'Your music library is empty. Import a file instead.'
            }
          />
        }
      />
    </>
  );
};

export default SongList;
