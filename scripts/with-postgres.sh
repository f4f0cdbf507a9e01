#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a PostgreSQL server of its own, which is removed afterwards.
set -euo pipefail

bin=$(pg_config --bindir)
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => (console.log('%s', s.address().port), s.close()))")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
owner=(env)
if [ "$(id -u)" = 0 ]; then
    chown -R postgres "$folder"
    owner=(runuser -u postgres --)
fi

as_owner() {
    (cd "$folder" && "${owner[@]}" "$bin/$1" -D data "${@:2}" >/dev/null)
}

trap 'as_owner pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
as_owner initdb -U postgres --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --locale=C
as_owner pg_ctl start -l log -o "-h 127.0.0.1 -p $port -k $folder -N 300"

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" PATH="$bin:$PATH" "$@"
