#pragma once

// Marks the code that is bound by the audio thread's rules.
struct AudioCallbackScope {
  AudioCallbackScope() { isActive = true; }
  ~AudioCallbackScope() { isActive = false; }

  static inline thread_local bool isActive = false;
};
