cmake_minimum_required(VERSION 3.18)
project(emberlark_core_checks LANGUAGES CXX)

add_subdirectory(../../../modules/audio-engine/cpp core)

# Overrides the core's -O3, at which sanitized code compiles several times slower.
if(CMAKE_CXX_FLAGS MATCHES "-fsanitize")
  target_compile_options(emberlark_chain PRIVATE -O1)
  target_compile_options(emberlark_engine PRIVATE -O1)
endif()

add_executable(scenario_runner ../../engine/runner/ScenarioRunner.cpp)
target_link_libraries(scenario_runner PRIVATE emberlark_engine)

add_executable(chain_host ../../engine/host/ChainHost.cpp)
target_link_libraries(chain_host PRIVATE emberlark_chain)
