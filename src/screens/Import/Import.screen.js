import {useSelector} from 'react-redux';
import {
  Card,
  Chip,
  InlineNotice,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/common';
import BackingControls from '../../components/feature/backing/BackingControls';
import SongList from '../../components/feature/backing/SongList';
import useSongImport from '../../components/feature/backing/useSongImport';
import JobProgress from '../../components/feature/recorder/JobProgress';
import Transport from '../../components/feature/recorder/Transport';
import {formatTime} from '../../domain/recorder/timeline';
import useAndroidBack from '../../hooks/useAndroidBack';
import useServices from '../../hooks/useServices';
import {IMPORT_JOB_KEY} from '../../stores/slices/recorder/importThunks';
import {selectProject} from '../../stores/slices/recorder/selectors';

const ImportScreen = () => {
  const {permissions} = useServices();
  const backingTrack = useSelector(state => selectProject(state).backingTrack);
  const {
    isLibraryDenied,
    isLibraryLoading,
    librarySongs,
    closeLibrary,
    importSong,
    openLibrary,
    openFilePicker,
  } = useSongImport();
  useAndroidBack(librarySongs !== null, closeLibrary);

  if (librarySongs) {
    return (
      <Screen
        title="Music library"
        isScrollable={false}
        headerRight={<Chip title="Cancel" onPress={closeLibrary} />}>
        <SongList songs={librarySongs} onPick={importSong} />
      </Screen>
    );
  }

  return (
    <Screen title="Import" footer={backingTrack && <Transport />}>
      {backingTrack ? (
        <Card isActive>
          <Text variant="heading" numberOfLines={2}>
            {backingTrack.name}
          </Text>
          <Text variant="caption">
            {`Backing track · ${formatTime(backingTrack.durationSec)} · ${backingTrack.isStereo ? 'Stereo' : 'Mono'}`}
          </Text>
          <BackingControls backingTrack={backingTrack} />
        </Card>
      ) : (
        <Text color="textMuted">
          The song becomes this project’s backing track. Record over it here, or
          play it and sing along on Live.
        </Text>
      )}
      <Section title={backingTrack ? 'Replace it' : 'Choose a song'}>
        <JobProgress jobKey={IMPORT_JOB_KEY} title="Importing">
          {!isLibraryDenied && (
            <ListRow
              icon="music"
              title="Music library"
              subtitle={isLibraryLoading ? 'Opening…' : 'Songs on this phone'}
              disabled={isLibraryLoading}
              trailingIcon="chevron-right"
              onPress={openLibrary}
            />
          )}
          <ListRow
            icon="folder-music"
            title="Files"
            subtitle="From a computer or a download"
            trailingIcon="chevron-right"
            onPress={openFilePicker}
          />
          {isLibraryDenied && (
            <InlineNotice
              icon="music-off"
              message="Music library access is off, so only files can be imported."
              actionTitle="Open settings"
              onAction={() => permissions.openSettings()}
            />
          )}
        </JobProgress>
      </Section>
    </Screen>
  );
};

export default ImportScreen;
