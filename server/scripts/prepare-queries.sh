#!/usr/bin/env bash
# Checks every query macro against the migrations and rewrites .sqlx for offline builds.
set -euo pipefail
cd "$(dirname "$0")/.."

admin_url=${TEST_DATABASE_URL:-postgres:///postgres}
database_name=platenote_prepare_$$
database_url=${admin_url%/*}/$database_name
output_directory=$(mktemp -d)

psql --quiet "$admin_url" --command "CREATE DATABASE $database_name"
trap 'psql --quiet "$admin_url" --command "DROP DATABASE $database_name WITH (FORCE)"' EXIT
cat migrations/*.sql | psql --quiet --set ON_ERROR_STOP=1 "$database_url"

# The macros run only when the crate recompiles.
touch src/lib.rs
DATABASE_URL=$database_url SQLX_OFFLINE=false SQLX_OFFLINE_DIR=$output_directory \
  cargo check --all-targets
rm -rf .sqlx
mv "$output_directory" .sqlx
