#!/bin/sh
# Joins screenshots into the pictures of the docs. See "Pictures in the docs" in docs/testing.md.
set -eu
cd "$(dirname "$0")/../../screenshots"

build_strip() {
  output_path=../docs/$1
  shift
  montage "$@" -tile x1 -geometry 390x844+10+10 -background '#DDD5C4' miff:- |
    convert - -strip +dither -colors 255 "PNG8:$output_path"
}

build_strip images/office-setup.png \
  office-guide/checklist.png office-guide/manage.png office-guide/houses.png office-guide/invites.png
build_strip images/office-month.png \
  office-guide/tariffs.png office-guide/run.png office-guide/payments.png \
  office-guide/statement.png office-guide/paid.png
build_strip images/office-gate.png \
  office-guide/car.png office-guide/pass.png office-guide/inside.png office-guide/log.png
build_strip screens.png \
  home/home.light.png bills/payments.light.png passes/pass.light.png alarms/security.dark.png \
  passes/gate.light.png home/manager-home.light.png
