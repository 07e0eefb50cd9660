#!/usr/bin/env bash
# Installs the packed product outside the checkout, and runs the core job's browser test on it.
set -euo pipefail
cd "$(dirname "$0")/.."
folder=$(mktemp -d)
trap 'rm -rf "$folder"' EXIT

npm pack --silent --pack-destination "$folder" >/dev/null
npm install --prefix "$folder" --prefer-offline --no-audit --no-fund "$folder"/offmarket-*.tgz
OFFMARKET_BIN=$folder/node_modules/.bin/offmarket npx playwright test --output "$folder/results" --grep 'core job|serves both clients'
