#!/bin/bash
# Draws every launcher and launch-screen image from assets/icon.svg. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../assets"

res=../android/app/src/main/res
catalogue=../ios/ContaDoLeite/Images.xcassets

# draw PIXELS FILE [SHAPE]: with no shape the image is opaque, as the App Store demands.
draw() {
    local mask=(-alpha off)
    if [ $# = 3 ]; then
        mask=('(' -size 2048x2048 xc:black -fill white -draw "$3" ')' -alpha off -compose CopyOpacity -composite)
    fi
    rsvg-convert -w 2048 icon.svg | convert png:- "${mask[@]}" -resize "$1x$1" -depth 8 -strip "$2"
}

for size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
    draw "${size#*:}" "$res/mipmap-${size%:*}/ic_launcher.png" 'roundrectangle 0,0 2047,2047 448,448'
    draw "${size#*:}" "$res/mipmap-${size%:*}/ic_launcher_round.png" 'circle 1024,1024 1024,0'
done
draw 1024 "$catalogue/AppIcon.appiconset/icon.png"
draw 320 "$catalogue/LaunchLogo.imageset/logo@2x.png"
draw 480 "$catalogue/LaunchLogo.imageset/logo@3x.png"

# An adaptive icon shows the middle 72 of its 108 units.
cat > "$res/drawable/milk_can.xml" <<XML
<!-- Written by scripts/make-icons.sh. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="$(sed -n 's/.* d="\([^"]*\)".*/\1/p' icon.svg)" />
    </group>
</vector>
XML
