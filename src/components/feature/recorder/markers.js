/** The two pairs of markers, with the project fields that hold each. */
export const MARKERS = {
  loop: {
    title: 'Loop',
    icon: 'repeat',
    regionField: 'loopRegion',
    enabledField: 'isLoopEnabled',
    edgeNames: ['Start', 'End'],
    description: 'Playback repeats between these markers.',
  },
  punch: {
    title: 'Punch',
    icon: 'arrow-collapse-horizontal',
    regionField: 'punchRegion',
    enabledField: 'isPunchEnabled',
    edgeNames: ['In', 'Out'],
    description:
      'Record plays a short lead-in, then replaces only what lies between these markers.',
  },
};
