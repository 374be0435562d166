#!/usr/bin/env bash
# Renders wren.svg to the icon and launch images of both platforms. Needs Chromium and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

ios_assets=../../ios/Listwren/Images.xcassets
android_resources=../../android/app/src/main/res
temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT
mark=$temp_directory/mark.png
icon=$ios_assets/AppIcon.appiconset/AppIcon.png

# Arguments: fill colour, size in pixels, output path.
render_launch_mark() {
  mkdir -p "$(dirname "$3")"
  convert "$mark" -resize "$2" -fill "$1" -colorize 100 -strip "PNG32:$3"
}

# The window is oversized because its viewport is smaller than --window-size.
"${CHROMIUM_PATH:-chromium}" --headless --no-sandbox --default-background-color=00000000 \
  --force-device-scale-factor=1 --window-size=1280,1280 --screenshot="$mark" "file://$PWD/wren.svg"
convert "$mark" -crop 1024x1024+0+0 +repage "$mark"

# The App Store rejects an icon with an alpha channel, hence PNG24.
convert -size 1024x1024 'gradient:#6059F3-#3E33D7' \
  \( "$mark" -fill '#1E1B4B' -colorize 100 -channel A -blur 0x22 -evaluate multiply 0.28 +channel \) \
  -geometry +0+16 -composite "$mark" -geometry +0+0 -composite -strip "PNG24:$icon"

for scale in 2 3; do
  render_launch_mark '#4F46E5' $((160 * scale)) "$ios_assets/LaunchMark.imageset/light@${scale}x.png"
  render_launch_mark '#A5B4FC' $((160 * scale)) "$ios_assets/LaunchMark.imageset/dark@${scale}x.png"
done
render_launch_mark '#4F46E5' 640 "$android_resources/drawable-xxxhdpi/launch_mark.png"
render_launch_mark '#A5B4FC' 640 "$android_resources/drawable-night-xxxhdpi/launch_mark.png"

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  output_directory=$android_resources/mipmap-${density%:*}
  dpi=${density#*:}
  layer_size=$((108 * dpi / 160))
  convert "$icon" \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 32,32 991,991 216,216' \) \
    -alpha off -compose CopyOpacity -composite -resize $((48 * dpi / 160)) \
    -strip "PNG32:$output_directory/ic_launcher.png"
  # At 68 dp the wren stays inside the 66 dp safe circle of the 108 dp adaptive layer.
  convert "$mark" -resize $((68 * dpi / 160)) -background none -gravity center \
    -extent "${layer_size}x${layer_size}" -strip "PNG32:$output_directory/ic_launcher_foreground.png"
done
