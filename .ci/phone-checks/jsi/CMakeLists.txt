# Builds the TurboModule from its Android CMake file, on React Native's own JSI and this machine's
# JavaScriptCore and FFmpeg.
cmake_minimum_required(VERSION 3.24)
project(jsi_host CXX)
set(CMAKE_CXX_STANDARD 20)
# Without it, JSI needs glog.
add_compile_definitions(NDEBUG)

get_filename_component(root ../../.. ABSOLUTE)
set(react ${root}/node_modules/react-native/ReactCommon)
find_package(PkgConfig REQUIRED)

# In place of the package that FFmpeg's archive gives an Android build.
file(TOUCH ${CMAKE_FIND_PACKAGE_REDIRECTS_DIR}/ffmpeg-kit-next-config.cmake)
foreach(name avformat avcodec avfilter avutil swresample swscale)
  pkg_check_modules(${name} REQUIRED IMPORTED_TARGET GLOBAL lib${name})
  add_library(ffmpeg-kit-next::${name} ALIAS PkgConfig::${name})
endforeach()

# In place of what build-libraries.sh leaves in vendor/.
set(NITPICK_TURBOJPEG ${CMAKE_BINARY_DIR}/turbojpeg CACHE PATH "")
find_library(turbojpeg libturbojpeg.a REQUIRED)
file(COPY ${turbojpeg} DESTINATION ${NITPICK_TURBOJPEG}/lib)

# TurboModule.h includes this header, but what is built here uses nothing of it.
file(CONFIGURE OUTPUT folly/dynamic.h CONTENT "#pragma once\nnamespace folly { struct dynamic {}; }")

pkg_check_modules(jsc REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)
add_library(react_codegen_NitpickCoreSpec STATIC
  ${react}/jsc/JSCRuntime.cpp
  ${react}/jsi/jsi/jsi.cpp
  ${react}/react/bridging/LongLivedObject.cpp
  ${react}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_include_directories(react_codegen_NitpickCoreSpec SYSTEM PUBLIC
  ${CMAKE_BINARY_DIR} ${root}/build/phone/codegen/build/generated/ios/ReactCodegen
  ${react} ${react}/callinvoker ${react}/jsc ${react}/jsi ${react}/react/nativemodule/core)
target_link_libraries(react_codegen_NitpickCoreSpec PkgConfig::jsc)

add_subdirectory(${root}/modules/media-probe/android module)
# The check does not wait for the optimiser.
target_compile_options(nitpick_core PRIVATE -O0)

add_executable(host Host.cpp)
target_link_libraries(host nitpick_core)
