// Exposes the Android shell's InputQueue to inputQueue.test.js through standard input and output.
// Input: "marginFrames", then "arrivedFrames blockFrames" for each callback. Output: the first and
// last sample of each block. Frame n, counted from 1, is the stereo pair (n, -n).

#include <algorithm>
#include <iostream>

#include "InputQueue.h"

int main() {
  constexpr int kChannelCount = 2;
  int marginFrames = 0;
  std::cin >> marginFrames;
  emberlark::InputQueue queue(kChannelCount, marginFrames);

  int capturedFrames = 0;
  int writtenFrames = 0;
  for (int arrivedFrames, blockFrames; std::cin >> arrivedFrames >> blockFrames;) {
    capturedFrames += arrivedFrames;
    float* destination = queue.beginWrite();
    const int frameCount = std::min(capturedFrames - writtenFrames, queue.getFreeFrames());
    for (int index = 0; index < frameCount; ++index) {
      const auto sample = static_cast<float>(++writtenFrames);
      destination[kChannelCount * index] = sample;
      destination[kChannelCount * index + 1] = -sample;
    }
    queue.endWrite(frameCount);

    const float* block = queue.readBlock(blockFrames);
    std::cout << static_cast<int>(block[0]) << ' '
              << static_cast<int>(block[kChannelCount * blockFrames - 1]) << '\n';
  }
}
