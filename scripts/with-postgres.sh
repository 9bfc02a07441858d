#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server on loopback, whose
# user owns its databases but is no superuser. If the variable is already set, that server is used.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

debian=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
export PATH="$PATH:$debian"
command -v initdb >/dev/null || {
  echo 'This needs PostgreSQL 15 or later: install it, or set TEST_DATABASE_URL.' >&2
  exit 1
}

folder=$(mktemp -d)
owner=()
if [ "$(id -u)" = 0 ]; then # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$folder" && "${owner[@]}" "$(command -v "$1")" "${@:2}" >/dev/null); }
trap 'as_owner pg_ctl stop -D data -m immediate || true; rm -rf "$folder"' EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
password=$(node -p 'crypto.randomUUID()')
as_owner initdb -D data -U postgres -E UTF8 --no-locale --auth-local=trust --auth-host=scram-sha-256
as_owner pg_ctl start -D data -l log \
  -o "-p $port -h 127.0.0.1 -k $folder -c max_connections=300 -c shared_buffers=512MB"
as_owner psql -h "$folder" -p "$port" -U postgres \
  -c "create role workforce login createdb createrole password '$password'"

TEST_DATABASE_URL="postgres://workforce:$password@127.0.0.1:$port/postgres" "$@"
