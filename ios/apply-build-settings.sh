#!/bin/bash
# An Xcode build phase. It puts the map key where AppDelegate reads it.
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

settings="$SRCROOT/../scripts/phoneSettings.mjs"
if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" "$settings" --check-release
fi

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources"
"$NODE_BINARY" "$settings" EXPO_PUBLIC_GOOGLE_MAPS_KEY >"$resources/GoogleMapsKey.txt"
