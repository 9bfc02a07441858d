#!/bin/sh
# Puts the build's settings where AppDelegate reads the Maps key. Metro chooses the file in the same way.
set -e
settings="${PHONE_SETTINGS:-$SRCROOT/../settings.json}"
[ -f "$settings" ] || settings="$SRCROOT/../src/config/phoneSettings.json"
cp "$settings" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/phoneSettings.json"
