{
  'variables': {
    # The flags of the phone builds, so that desktop measurements describe the code that ships.
    'core_flags': [
      '-std=c++20',
      '-O3',
      '-ffp-contract=off',
      '-fno-math-errno',
      '-fexceptions',
      '-frtti',
      '-fvisibility=hidden',
      '-Wall',
      '-Wextra',
      '-Wunused-parameter',
    ],
  },
  'target_defaults': {
    'include_dirs': ['../../modules/audio-engine/cpp'],
    'cflags_cc!': ['-std=gnu++17', '-fno-exceptions', '-fno-rtti'],
    'cflags_cc': ['<@(core_flags)'],
    'xcode_settings': {'OTHER_CPLUSPLUSFLAGS': ['<@(core_flags)']},
    # Evaluated after Node's own defaults, which target an older macOS.
    'target_conditions': [
      ['OS=="mac"', {'xcode_settings': {'MACOSX_DEPLOYMENT_TARGET': '12.0'}}],
    ],
  },
  'targets': [
    {
      'target_name': 'core',
      'type': 'static_library',
      # build.js lists every .cpp file of the core.
      'sources': ['<!@(cat build/sources.txt)'],
    },
    {
      'target_name': 'emberlark',
      'dependencies': ['core'],
      'sources': ['EngineWrapper.cpp'],
      'include_dirs': ['../../node_modules/node-addon-api'],
      'defines': ['NAPI_CPP_EXCEPTIONS'],
    },
  ],
}
