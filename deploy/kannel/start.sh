#!/bin/bash
# Runs Kannel's two programs, and ends when either does so that whatever supervises it can start both again.
set -euo pipefail
here=$(dirname "$0")
PATH=$PATH:/usr/sbin

export KANNEL_USERNAME=${KANNEL_USERNAME:-school-wallet} KANNEL_INTERFACE=${KANNEL_INTERFACE:-127.0.0.1}
export KANNEL_PORT=${KANNEL_PORT:-13013} KANNEL_BOX_PORT=${KANNEL_BOX_PORT:-13001}
export KANNEL_ADMIN_PORT=${KANNEL_ADMIN_PORT:-13000} KANNEL_ADMIN_PASSWORD=$SRANDOM$SRANDOM$SRANDOM$SRANDOM

config=$(mktemp)
trap 'kill $(jobs -p) 2>/dev/null || true; wait; rm -f "$config"' EXIT
trap exit TERM INT

{ cat "$here/kannel.conf"; echo; cat "${KANNEL_LINK:-$here/smpp.conf}"; } | perl -pe '
  s/\$\{(\w+)\}/
    my ($name, $value) = ($1, $ENV{$1} || "");
    die "$name is missing\n" if $value eq "" && $name ne "SMPP_SYSTEM_TYPE";
    $value =~ s{(["\\])}{\\$1}gr
  /ge' >"$config"

# Level 2 is warnings and errors. At the default level both programs print every message's text.
bearerbox -v 2 "$config" &
bearerbox=$!
until (: <"/dev/tcp/127.0.0.1/$KANNEL_BOX_PORT") 2>/dev/null; do
  kill -0 "$bearerbox"
  sleep 0.1
done
smsbox -v 2 "$config" &
wait -n
exit 1
