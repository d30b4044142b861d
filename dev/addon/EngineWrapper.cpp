#include <napi.h>
#include <time.h>

#include <algorithm>
#include <limits>

#include "engine/Engine.h"

namespace emberlark {
namespace {

constexpr int kOutputChannelCount = 2;

int readInt(const Napi::Value& value) { return value.As<Napi::Number>().Int32Value(); }

Napi::Float32Array readSamples(const Napi::Value& value) {
  if (!value.IsTypedArray() ||
      value.As<Napi::TypedArray>().TypedArrayType() != napi_float32_array) {
    throw Napi::TypeError::New(value.Env(), "Samples must be a Float32Array");
  }
  return value.As<Napi::Float32Array>();
}

int countFrames(const Napi::Float32Array& samples, int channelCount) {
  if (channelCount < 1) throw Napi::RangeError::New(samples.Env(), "channelCount must be positive");
  return static_cast<int>(samples.ElementLength() / channelCount);
}

template <typename Item, typename JsType>
std::vector<Item> readArray(const Napi::Value& value) {
  const auto array = value.As<Napi::Array>();
  std::vector<Item> items(array.Length());
  for (std::uint32_t index = 0; index < items.size(); ++index) {
    items[index] = array.Get(index).As<JsType>();
  }
  return items;
}

template <typename Item>
Napi::Array createArray(Napi::Env env, const std::vector<Item>& items) {
  auto array = Napi::Array::New(env, items.size());
  for (std::uint32_t index = 0; index < items.size(); ++index) array.Set(index, items[index]);
  return array;
}

Napi::Object createMessageObject(Napi::Env env, const Message& message) {
  auto object = Napi::Object::New(env);
  object.Set("name", message.name);
  object.Set("numbers", createArray(env, message.numbers));
  object.Set("strings", createArray(env, message.strings));
  return object;
}

double getThreadCpuNs() {
  timespec time;
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &time);
  return static_cast<double>(time.tv_sec) * 1e9 + static_cast<double>(time.tv_nsec);
}

// The lowest cost that this process has seen, so that a busy moment is never subtracted.
double measureClockCostNs() {
  constexpr int kSampleCount = 32;
  static double costNs = std::numeric_limits<double>::infinity();
  for (int index = 0; index < kSampleCount; ++index) {
    const double startNs = getThreadCpuNs();
    costNs = std::min(costNs, getThreadCpuNs() - startNs);
  }
  return costNs;
}

// The arguments (input, inputChannelCount, output, blockFrames = kMaxBlockFrames).
struct ProcessArguments {
  explicit ProcessArguments(const Napi::CallbackInfo& info)
      : output(readSamples(info[2]).Data()),
        frameCount(countFrames(readSamples(info[2]), kOutputChannelCount)),
        blockFrames(info[3].IsUndefined() ? kMaxBlockFrames : readInt(info[3])) {
    if (blockFrames < 1 || blockFrames > kMaxBlockFrames) {
      throw Napi::RangeError::New(
          info.Env(), "blockFrames must be from 1 to " + std::to_string(kMaxBlockFrames));
    }
    if (info[0].IsNull() || readInt(info[1]) == 0) return;
    input = readSamples(info[0]).Data();
    inputChannelCount = readInt(info[1]);
    if (countFrames(readSamples(info[0]), inputChannelCount) != frameCount) {
      throw Napi::RangeError::New(info.Env(), "input and output must have the same frame count");
    }
  }

  int countBlocks() const { return (frameCount + blockFrames - 1) / blockFrames; }

  void processBlock(Engine& engine, int blockIndex) const {
    const std::ptrdiff_t frame = blockIndex * blockFrames;
    engine.process(input + frame * inputChannelCount, inputChannelCount,
                   output + frame * kOutputChannelCount,
                   std::min(blockFrames, frameCount - static_cast<int>(frame)));
  }

  const float* input = nullptr;
  int inputChannelCount = 0;
  float* output;
  int frameCount;
  int blockFrames;
};

// Engine.h for JavaScript. Frame counts come from the lengths of the arrays.
class EngineWrapper : public Napi::ObjectWrap<EngineWrapper> {
 public:
  using ObjectWrap::ObjectWrap;

  static Napi::Function createClass(Napi::Env env) {
    return DefineClass(env, "Engine",
                       {
                           InstanceMethod<&EngineWrapper::startStream>("startStream"),
                           InstanceMethod<&EngineWrapper::stopStream>("stopStream"),
                           InstanceMethod<&EngineWrapper::process>("process"),
                           InstanceMethod<&EngineWrapper::processTimed>("processTimed"),
                           InstanceMethod<&EngineWrapper::sendCommand>("sendCommand"),
                           InstanceMethod<&EngineWrapper::pollEvents>("pollEvents"),
                           InstanceMethod<&EngineWrapper::handleRouteLoss>("handleRouteLoss"),
                           InstanceMethod<&EngineWrapper::writeImportFrames>("writeImportFrames"),
                           InstanceMethod<&EngineWrapper::readExportFrames>("readExportFrames"),
                           InstanceMethod<&EngineWrapper::dispose>("dispose"),
                       });
  }

 private:
  Engine& getEngine() {
    if (!engine_) throw Napi::Error::New(Env(), "The engine has been disposed");
    return *engine_;
  }

  // (sampleRateHz)
  void startStream(const Napi::CallbackInfo& info) { getEngine().startStream(readInt(info[0])); }

  void stopStream(const Napi::CallbackInfo&) { getEngine().stopStream(); }

  void process(const Napi::CallbackInfo& info) {
    const ProcessArguments arguments(info);
    for (int index = 0; index < arguments.countBlocks(); ++index) {
      arguments.processBlock(getEngine(), index);
    }
  }

  // Like `process`. Returns each block's thread CPU time in nanoseconds, less the clock's own cost.
  Napi::Value processTimed(const Napi::CallbackInfo& info) {
    const ProcessArguments arguments(info);
    auto blockNs = Napi::Float64Array::New(Env(), arguments.countBlocks());
    // Page faults in a new array are not processing time.
    std::fill_n(arguments.output, std::ptrdiff_t{arguments.frameCount} * kOutputChannelCount, 0.0f);

    const double clockCostNs = measureClockCostNs();
    for (int index = 0; index < arguments.countBlocks(); ++index) {
      const double startNs = getThreadCpuNs();
      arguments.processBlock(getEngine(), index);
      blockNs[index] = std::max(getThreadCpuNs() - startNs - clockCostNs, 0.0);
    }
    return blockNs;
  }

  // (name, numbers, strings)
  Napi::Value sendCommand(const Napi::CallbackInfo& info) {
    const Message command{info[0].As<Napi::String>(), readArray<double, Napi::Number>(info[1]),
                          readArray<std::string, Napi::String>(info[2])};
    return createMessageObject(Env(), getEngine().sendCommand(command));
  }

  Napi::Value pollEvents(const Napi::CallbackInfo&) {
    std::vector<Napi::Object> events;
    for (const Message& event : getEngine().pollEvents()) {
      events.push_back(createMessageObject(Env(), event));
    }
    return createArray(Env(), events);
  }

  // (reason)
  void handleRouteLoss(const Napi::CallbackInfo& info) {
    getEngine().handleRouteLoss(static_cast<RouteLossReason>(readInt(info[0])));
  }

  // (jobId, samples, channelCount, sampleRateHz)
  Napi::Value writeImportFrames(const Napi::CallbackInfo& info) {
    const Napi::Float32Array samples = readSamples(info[1]);
    const int channelCount = readInt(info[2]);
    return Napi::Boolean::New(
        Env(), getEngine().writeImportFrames(readInt(info[0]), samples.Data(),
                                             countFrames(samples, channelCount), channelCount,
                                             readInt(info[3])));
  }

  // (jobId, samples)
  Napi::Value readExportFrames(const Napi::CallbackInfo& info) {
    Napi::Float32Array samples = readSamples(info[1]);
    return Napi::Number::New(
        Env(), getEngine().readExportFrames(readInt(info[0]), samples.Data(),
                                            countFrames(samples, kOutputChannelCount)));
  }

  // Frees the core now, without waiting for garbage collection.
  void dispose(const Napi::CallbackInfo&) { engine_.reset(); }

  std::unique_ptr<Engine> engine_ = std::make_unique<Engine>();
};

}  // namespace
}  // namespace emberlark

static Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  exports.Set("Engine", emberlark::EngineWrapper::createClass(env));
  return exports;
}

NODE_API_MODULE(emberlark, initializeAddon)
