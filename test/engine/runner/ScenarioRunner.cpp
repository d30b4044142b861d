// Runs the core through the steps on stdin, which ../scenario/steps.js writes and documents.
// Usage: scenario_runner [--concurrent]

#include <iomanip>
#include <iostream>
#include <map>
#include <stdexcept>

#include "SimulatedDevice.h"

namespace {

using emberlark::Message;

constexpr int kPollIntervalFrames = 1440;
constexpr int kCodecChunkFrames = 1024;
constexpr int kCodecChannelCount = 2;
constexpr std::chrono::seconds kEventTimeout{60};
constexpr std::chrono::milliseconds kEventPollInterval{2};

int readInt() {
  int value = 0;
  std::cin >> value;
  return value;
}

std::string readString() {
  std::string text;
  std::cin >> std::quoted(text);
  return text;
}

Message readCommand() {
  Message command{readString(), {}, {}};
  command.numbers.resize(readInt());
  for (double& number : command.numbers) number = std::stod(readString());
  command.strings.resize(readInt());
  for (std::string& text : command.strings) text = readString();
  return command;
}

class ScenarioRunner {
 public:
  explicit ScenarioRunner(bool isConcurrent) : device_(engine_, isConcurrent) {}

  void runStep(const std::string& step) {
    if (step == "startStream") return device_.startStream(readInt());
    if (step == "stopStream") return device_.stopStream();
    if (step == "processFrames") return processFrames(readInt());
    if (step == "sendCommand") return sendCommand(readCommand());
    if (step == "tryCommand") return static_cast<void>(engine_.sendCommand(readCommand()));
    if (step == "waitForEvent") return waitForEvent(readString());
    if (step == "loseRoute")
      return engine_.handleRouteLoss(emberlark::RouteLossReason::kDeviceRemoved);
    if (step == "writeImportFrames") return writeImportFrames(readInt());
    if (step == "readExportFrames") return readExportFrames(readInt());
    if (step == "pollInAudioCallback") return pollInAudioCallback();
    throw std::runtime_error("Unknown step " + step);
  }

 private:
  void processFrames(int frameCount) {
    for (; frameCount > 0; frameCount -= kPollIntervalFrames) {
      device_.advanceFrames(std::min(frameCount, kPollIntervalFrames));
      for (const Message& event : engine_.pollEvents()) ++unclaimedEventCounts_[event.name];
    }
  }

  void sendCommand(const Message& command) {
    const Message reply = engine_.sendCommand(command);
    if (reply.name == "error")
      throw std::runtime_error(command.name + " failed: " + reply.strings[1]);
  }

  void waitForEvent(const std::string& name) {
    const auto deadline = std::chrono::steady_clock::now() + kEventTimeout;
    while (unclaimedEventCounts_[name] == 0) {
      if (std::chrono::steady_clock::now() > deadline) {
        throw std::runtime_error("Timed out waiting for " + name);
      }
      processFrames(kPollIntervalFrames);
      std::this_thread::sleep_for(kEventPollInterval);
    }
    --unclaimedEventCounts_[name];
  }

  void writeImportFrames(int jobId) {
    constexpr int kSampleRateHz = 32000;
    for (std::size_t index = 0; index < codecChunk_.size(); ++index) {
      codecChunk_[index] = static_cast<float>(index % 128) / 1024;
    }
    for (int frame = 0; frame < kSampleRateHz; frame += kCodecChunkFrames) {
      engine_.writeImportFrames(jobId, codecChunk_.data(), kCodecChunkFrames, kCodecChannelCount,
                                kSampleRateHz);
    }
  }

  void readExportFrames(int jobId) {
    while (engine_.readExportFrames(jobId, codecChunk_.data(), kCodecChunkFrames) > 0) continue;
  }

  void pollInAudioCallback() {
    device_.advanceFrames(kPollIntervalFrames);
    const AudioCallbackScope scope;
    engine_.pollEvents();
  }

  emberlark::Engine engine_;
  SimulatedDevice device_;
  std::map<std::string, int> unclaimedEventCounts_;
  std::array<float, kCodecChunkFrames * kCodecChannelCount> codecChunk_{};
};

}  // namespace

int main(int argumentCount, char** arguments) {
  try {
    ScenarioRunner runner(argumentCount > 1 && std::string(arguments[1]) == "--concurrent");
    for (std::string step; std::cin >> step;) runner.runStep(step);
    if (!std::cin.eof()) throw std::runtime_error("A step has a malformed argument");
  } catch (const std::exception& error) {
    std::cerr << error.what() << '\n';
    return EXIT_FAILURE;
  }
}
