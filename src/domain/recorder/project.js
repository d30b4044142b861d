import compact from 'lodash/compact';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import {listEffectTypes} from '../chain';
import {areNamesEqual} from '../names';
import {getClipsEndFrame} from './clips';

export const MAX_TRACK_COUNT = 8;

/** The tracks that are shown, played and exported. The others stay stored until they are unlocked. */
export const listUnlockedTracks = (tracks, access) =>
  access.hasRecorder ? tracks : tracks.slice(0, 1);

export const findTrack = (project, trackId) =>
  project.tracks.find(track => track.id === trackId);

/** Returns undefined when the project is full. */
export const findFreeTrackIndex = project =>
  range(MAX_TRACK_COUNT).find(index =>
    project.tracks.every(track => track.index !== index),
  );

export const hasClips = track => track.clips.length > 0;

/** An empty track takes its chain from Live, unless the user has edited the track's own. */
export const isFollowingLive = track => !hasClips(track) && !track.hasOwnChain;

export const hasProcessing = chain =>
  listEffectTypes(chain.slots).length > 0 || chain.micModelId !== null;

/** Applies mute and solo. `channel` is one of `tracks`, or the backing track. */
export const isSilenced = (channel, tracks) =>
  channel.mute || (!channel.solo && tracks.some(track => track.solo));

export const getBackingFrameCount = ({backingTrack, sampleRate}) =>
  Math.round((backingTrack?.durationSec ?? 0) * sampleRate);

export const getProjectEndFrame = project =>
  Math.max(
    getBackingFrameCount(project),
    ...project.tracks.map(track => getClipsEndFrame(track.clips)),
  );

export const listClipFilePaths = clipOwners =>
  uniq(clipOwners.flatMap(owner => owner.clips.map(clip => clip.filePath)));

export const listProjectFilePaths = project =>
  compact([
    ...listClipFilePaths(project.tracks),
    ...project.tracks.map(track => track.frozenFilePath),
    ...project.pendingTakes.map(take => take.filePath),
    project.backingTrack?.localPath,
  ]);

export const suggestProjectName = existingNames =>
  range(1, existingNames.length + 2)
    .map(number => `Song ${number}`)
    .find(name => !existingNames.some(other => areNamesEqual(name, other)));
