#!/usr/bin/env bash
# Installs the product outside the checkout, and runs the core job's browser test on it.
# It is packed from the working tree; with --git, npm builds the last commit from a git URL.
set -euo pipefail
cd "$(dirname "$0")/.."
folder=$(mktemp -d)
trap 'rm -rf "$folder"' EXIT

case "$*" in
  '') source=$folder/$(npm pack --silent --pack-destination "$folder" | tail -n 1) ;;
  --git) source=git+file://$PWD#$(git rev-parse HEAD) ;;
  *) echo "Usage: $0 [--git]" >&2; exit 2 ;;
esac
npm install --prefix "$folder" --prefer-offline --no-audit --no-fund "$source"
OFFMARKET_BIN=$folder/node_modules/.bin/offmarket npx playwright test --output "$folder/results" --grep 'core job|serves both clients'
