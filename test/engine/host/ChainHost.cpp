// The smallest host of the chain library. It filters mono 48 kHz float samples from stdin to the
// left channel on stdout.
// Usage: chain_host [TYPE [NAME=VALUE]...]...

#include <emberlark/VocalChain.h>

#include <cstdio>
#include <stdexcept>

namespace {

constexpr int kBlockFrames = 256;

std::vector<emberlark::VocalEffect> parseEffects(const std::vector<std::string>& arguments) {
  std::vector<emberlark::VocalEffect> effects;
  for (const std::string& argument : arguments) {
    const std::size_t separator = argument.find('=');
    if (separator == std::string::npos || effects.empty()) {
      effects.push_back({argument, {}});
    } else {
      effects.back().parameters[argument.substr(0, separator)] =
          std::stof(argument.substr(separator + 1));
    }
  }
  return effects;
}

}  // namespace

int main(int argumentCount, char** arguments) {
  emberlark::VocalChain chain(48000);
  try {
    chain.setEffects(parseEffects({arguments + 1, arguments + argumentCount}));
  } catch (const std::invalid_argument& error) {
    std::fprintf(stderr, "%s\n", error.what());
    return 1;
  }

  float left[kBlockFrames];
  float right[kBlockFrames];
  while (const std::size_t frameCount = std::fread(left, sizeof(float), kBlockFrames, stdin)) {
    chain.process(left, left, right, static_cast<int>(frameCount));
    std::fwrite(left, sizeof(float), frameCount, stdout);
  }
}
