#!/bin/bash
# Xcode build phase: a debug build may reach Metro over plain HTTP; any other must name an HTTPS server.
set -e

if [ "$CONFIGURATION" = Debug ]; then
    plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
    exit
fi

cd "$PROJECT_DIR/.."
if ! grep -Eqs "^(export +)?API_URL *= *['\"]?https://" "${ENVFILE:-.env}"; then
    echo "error: A release needs API_URL=https://... in app/.env. See docs/phone-build.md." >&2
    exit 1
fi
