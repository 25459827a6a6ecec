#!/bin/sh
# Gets the two programs that the tests need beyond npm's packages.
set -eu

missing=
[ -n "${CHROMIUM_PATH:-}" ] || command -v chromium >/dev/null || missing=chromium
command -v ffmpeg >/dev/null || missing="$missing ffmpeg"
[ -n "$missing" ] || exit 0

if ! command -v apt-get >/dev/null; then
  echo "Install these first: $missing. CHROMIUM_PATH may name any Chrome." >&2
  exit 1
fi

sudo=
[ "$(id -u)" = 0 ] || sudo=sudo
$sudo apt-get update -qq
$sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends $missing
