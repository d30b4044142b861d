import presets from './001-presets';
import entitlements from './002-entitlements';
import projects from './003-projects';
import loops from './004-loops';
import midiMappings from './005-midi-mappings';

// A database's user_version counts the entries applied to it. A released entry never changes.
export default [presets, entitlements, projects, loops, midiMappings];
