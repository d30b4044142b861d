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
  'targets': [
    {
      'target_name': 'emberlark',
      # build.js lists every .cpp file of the core and of this directory.
      'sources': ['<!@(cat build/sources.txt)'],
      'include_dirs': [
        '../../modules/audio-engine/cpp',
        '../../node_modules/node-addon-api',
      ],
      'defines': ['NAPI_CPP_EXCEPTIONS'],
      'cflags_cc': ['<@(core_flags)'],
      'xcode_settings': {
        'MACOSX_DEPLOYMENT_TARGET': '12.0',
        'OTHER_CPLUSPLUSFLAGS': ['<@(core_flags)'],
      },
    },
  ],
}
