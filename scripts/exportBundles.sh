#!/bin/sh
# Compiles the iOS, Android and web bundles into dist/, unless the arguments say otherwise.
set -eu

# React Native ships no Hermes compiler for Linux on Arm.
[ "$(uname -sm)" != 'Linux aarch64' ] || set -- --no-bytecode "$@"
EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 exec npx expo export "$@"
