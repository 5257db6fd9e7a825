#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
elif [[ -z "$MIFTAH_SERVER_HOST" ]]; then
  echo "error: release build requires the MIFTAH_SERVER_HOST build setting" >&2
  exit 1
fi

export EXPO_PUBLIC_SERVER_URL="https://$MIFTAH_SERVER_HOST"
export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
