// Linking this file into the runner makes it exit with an error if the audio callback allocates,
// frees or locks, and print the peak size of its heap in bytes when it ends.

#include <dlfcn.h>
#include <pthread.h>

#include <atomic>
#include <cstddef>
#include <cstdio>
#include <cstdlib>
#include <new>

#include "AudioCallbackScope.h"

namespace {

// Precedes each allocation. Its size keeps the alignment of any type in the core.
struct alignas(128) AllocationHeader {
  std::size_t byteCount;
};

struct HeapUsage {
  ~HeapUsage() { std::printf("%zu\n", peakBytes.load()); }

  std::atomic<std::size_t> currentBytes{0};
  std::atomic<std::size_t> peakBytes{0};
};

constinit HeapUsage heapUsage;

void forbidInAudioCallback(const char* operation) {
  if (!AudioCallbackScope::isActive) return;
  std::fprintf(stderr, "The audio callback called %s\n", operation);
  std::_Exit(EXIT_FAILURE);
}

}  // namespace

void* operator new(std::size_t byteCount) {
  forbidInAudioCallback("operator new");
  void* memory = nullptr;
  if (posix_memalign(&memory, alignof(AllocationHeader), sizeof(AllocationHeader) + byteCount) !=
      0) {
    throw std::bad_alloc();
  }
  const std::size_t currentBytes = heapUsage.currentBytes += byteCount;
  if (currentBytes > heapUsage.peakBytes) heapUsage.peakBytes = currentBytes;
  return new (memory) AllocationHeader{byteCount} + 1;
}

void operator delete(void* memory) noexcept {
  if (memory == nullptr) return;
  forbidInAudioCallback("operator delete");
  AllocationHeader* const header = static_cast<AllocationHeader*>(memory) - 1;
  heapUsage.currentBytes -= header->byteCount;
  std::free(header);
}

void* operator new(std::size_t byteCount, std::align_val_t) { return operator new(byteCount); }
void operator delete(void* memory, std::size_t) noexcept { operator delete(memory); }
void operator delete(void* memory, std::align_val_t) noexcept { operator delete(memory); }
void operator delete(void* memory, std::size_t, std::align_val_t) noexcept {
  operator delete(memory);
}

// On macOS std::mutex locks inside the system's library, out of this definition's reach.
#ifdef __GLIBC__
extern "C" int pthread_mutex_lock(pthread_mutex_t* mutex) noexcept {
  forbidInAudioCallback("pthread_mutex_lock");
  static const auto lockMutex =
      reinterpret_cast<int (*)(pthread_mutex_t*)>(dlsym(RTLD_NEXT, "pthread_mutex_lock"));
  return lockMutex(mutex);
}
#endif
