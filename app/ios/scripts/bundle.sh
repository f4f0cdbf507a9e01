#!/bin/bash
# Xcode build phase: bundles the JavaScript with Expo's command, as Gradle does.
set -e

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd)"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_DIR/../../node_modules/expo/bin/cli"
export BUNDLE_COMMAND="export:embed"
if [ "$CONFIGURATION" = Debug ]; then
    export SKIP_BUNDLING=1
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
