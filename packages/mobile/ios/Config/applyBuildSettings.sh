#!/bin/sh
# Xcode build phase: validates the uncommitted settings, and allows clear-text
# traffic to Metro and a development server in Debug builds only.
set -e

fail_build() {
  echo "error: $1" >&2
  exit 1
}

[ -n "$HIGHBEAM_MAPS_API_KEY" ] || fail_build 'Set HIGHBEAM_MAPS_API_KEY in Config/Local.xcconfig.'

case "$HIGHBEAM_SERVER_URL" in
  https://?*) ;;
  http://?*)
    [ "$CONFIGURATION" = Debug ] || fail_build 'HIGHBEAM_SERVER_URL must start with https:// in a release build.'
    ;;
  *) fail_build 'Set HIGHBEAM_SERVER_URL in Config/Local.xcconfig, in the form https:/$()/HOST.' ;;
esac

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
