#!/bin/sh
# Makes the PNGs from mark.svg. Needs Chromium and ImageMagick.
set -eu
cd "$(dirname "$0")"
ground="#191919"
work=$(mktemp -d)
trap 'rm -r "$work"' EXIT
mark="$work/mark.png"

chromium --headless --no-sandbox --hide-scrollbars --default-background-color=00000000 \
  --window-size=1024,1280 --screenshot="$mark" "file://$PWD/mark.svg"
convert "$mark" -crop 1024x1024+0+0 +repage "$mark"

convert "$mark" -background "$ground" -alpha remove -alpha off -strip icon.png
convert icon.png -resize 48x48 -strip favicon.png
convert "$mark" -resize 512x512 -strip splash.png
# Android's launchers show only the middle of this one.
convert "$mark" -resize 66% -background none -gravity center -extent 1024x1024 -strip adaptive-icon.png
