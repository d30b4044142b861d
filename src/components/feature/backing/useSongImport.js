import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {removeFileExtension} from '../../../domain/recorder/importRules';
import useServices from '../../../hooks/useServices';
import {reportFailure} from '../../../stores/lifecycle';
import {importBackingTrack} from '../../../stores/slices/recorder/importThunks';

/** The two ways to choose a song. `library.songs` is null unless the app must list them itself. */
const useSongImport = () => {
  const dispatch = useDispatch();
  const {audio, filePicker, permissions} = useServices();
  const {hasSongPicker} = useSelector(state => state.audio.capabilities);
  const isForeground = useSelector(state => state.audio.isForeground);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [isLibraryLoading, setIsLibraryLoading] = useState(false);
  const [librarySongs, setLibrarySongs] = useState(null);

  // Runs again on return from system settings. 'denied' here only means that it can be asked for.
  useEffect(() => {
    permissions.check('musicLibrary').then(status => {
      if (status !== 'denied') {
        setIsLibraryDenied(status === 'blocked');
      }
    });
  }, [permissions, isForeground]);

  const closeLibrary = () => setLibrarySongs(null);

  const importSong = song => {
    closeLibrary();
    return dispatch(importBackingTrack({...song, name: song.title}));
  };

  const browseLibrary = async () => {
    if ((await permissions.request('musicLibrary')) !== 'granted') {
      setIsLibraryDenied(true);
      return;
    }
    const songs = await audio.browseSongs();
    if (!hasSongPicker) {
      setLibrarySongs(songs);
    } else if (songs.length > 0) {
      await importSong(songs[0]);
    }
  };

  const openLibrary = async () => {
    setIsLibraryLoading(true);
    await dispatch(
      reportFailure('The music library did not open.', browseLibrary),
    );
    setIsLibraryLoading(false);
  };

  const pickFile = async () => {
    const file = await filePicker.pickAudioFile();
    if (file) {
      const name = removeFileExtension(file.name);
      await dispatch(importBackingTrack({...file, name}));
    }
  };

  return {
    library: {
      isDenied: isLibraryDenied,
      isLoading: isLibraryLoading,
      songs: librarySongs,
      open: openLibrary,
      close: closeLibrary,
      importSong,
    },
    openFilePicker: () =>
      dispatch(reportFailure('The file could not be opened.', pickFile)),
  };
};

export default useSongImport;
