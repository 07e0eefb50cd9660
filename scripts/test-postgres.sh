#!/usr/bin/env bash
# Runs the server's tests on PostgreSQL: the one that DATABASE_URL names, or a temporary one.
set -euo pipefail
cd "$(dirname "$0")/.."

if [ -z "${DATABASE_URL:-}" ]; then
  PATH=$PATH:$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
  command -v initdb >/dev/null || { echo 'Install PostgreSQL 15 or later, or set DATABASE_URL.'; exit 1; }
  folder=$(mktemp -d)
  as_owner=()
  # PostgreSQL refuses to run as root.
  if [ "$(id -u)" = 0 ]; then chown postgres "$folder"; as_owner=(runuser -u postgres --); fi
  postgres() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$(command -v "$1")" -D "$folder/data" "${@:2}" >/dev/null); }
  port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close() })")
  postgres initdb -U postgres -A trust -E UTF8 --no-sync
  trap 'postgres pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
  postgres pg_ctl start -w -l "$folder/log" -o "-p $port -k $folder -c listen_addresses=127.0.0.1"
  export DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
fi

npx vitest run --project backend "$@"
