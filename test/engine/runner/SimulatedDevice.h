#pragma once

#include <algorithm>
#include <array>
#include <atomic>
#include <chrono>
#include <fstream>
#include <thread>

#include "AudioCallbackScope.h"
#include "engine/Engine.h"

// A stereo sound card that loops input.f32 and writes output.f32, in blocks of varying length. A
// concurrent device has its own audio thread. Otherwise it runs only inside advanceFrames.
class SimulatedDevice {
 public:
  SimulatedDevice(emberlark::Engine& engine, bool isConcurrent)
      : engine_(engine), isConcurrent_(isConcurrent) {}
  ~SimulatedDevice() { stopStream(); }

  void startStream(int sampleRateHz) {
    stopStream();
    engine_.startStream(sampleRateHz);
    if (!isConcurrent_) return;
    isRunning_ = true;
    audioThread_ = std::thread([this] {
      while (isRunning_) {
        const int frameCount = processBlock(emberlark::kMaxBlockFrames);
        // Relaxed, so that waiting for frames hides no data race from the thread sanitizer.
        processedFrames_.fetch_add(frameCount, std::memory_order_relaxed);
        std::this_thread::sleep_for(frameCount * kPausePerFrame);
      }
    });
  }

  void stopStream() {
    isRunning_ = false;
    if (audioThread_.joinable()) audioThread_.join();
    engine_.stopStream();
  }

  void advanceFrames(int frameCount) {
    if (isRunning_) {
      const long endFrame = processedFrames_.load(std::memory_order_relaxed) + frameCount;
      while (processedFrames_.load(std::memory_order_relaxed) < endFrame) {
        std::this_thread::sleep_for(kPausePerFrame);
      }
    } else {
      while (frameCount > 0) frameCount -= processBlock(frameCount);
    }
  }

 private:
  static constexpr int kChannelCount = 2;
  static constexpr std::array kBlockLengths{128, 1, 64, 37, 235, 512, 96, 2};
  static constexpr std::chrono::microseconds kPausePerFrame{1};

  using Buffer = std::array<float, kChannelCount * emberlark::kMaxBlockFrames>;

  int processBlock(int maxFrameCount) {
    const int frameCount =
        std::min(kBlockLengths[blockCount_++ % kBlockLengths.size()], maxFrameCount);
    const auto byteCount = static_cast<std::streamsize>(frameCount * kChannelCount * sizeof(float));
    if (!inputFile_.read(reinterpret_cast<char*>(input_.data()), byteCount)) {
      inputFile_.clear();
      inputFile_.seekg(0);
    }
    {
      const AudioCallbackScope scope;
      engine_.process(input_.data(), kChannelCount, output_.data(), frameCount);
    }
    outputFile_.write(reinterpret_cast<const char*>(output_.data()), byteCount);
    return frameCount;
  }

  emberlark::Engine& engine_;
  const bool isConcurrent_;
  std::ifstream inputFile_{"input.f32", std::ios::binary};
  std::ofstream outputFile_{"output.f32", std::ios::binary};
  Buffer input_{};
  Buffer output_{};
  std::size_t blockCount_ = 0;
  std::atomic<long> processedFrames_{0};
  std::atomic<bool> isRunning_{false};
  std::thread audioThread_;
};
