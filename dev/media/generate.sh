#!/usr/bin/env bash
# Regenerates the committed media files. Needs ffmpeg with libx264 and fontconfig.
set -euo pipefail
cd "$(dirname "$0")"

# Arguments: caption, background color, duration in seconds, output options.
encode_video() {
  local text_style='font=monospace:fontcolor=white:x=(w-text_w)/2'
  ffmpeg -y -loglevel error \
    -f lavfi -i "color=c=$2:s=640x360:r=5:d=$3" -f lavfi -i 'anullsrc=r=22050:cl=mono' -map 0 -map 1 -t "$3" \
    -vf "drawtext=$text_style:y=60:fontsize=20:text='$1',drawtext=$text_style:y=96:fontsize=36:text='%{pts\:gmtime\:0\:%T}'" \
    -c:v libx264 -profile:v main -preset slow -crf 34 -g 20 -bf 0 -pix_fmt yuv420p -c:a aac -b:a 8k "${@:4}"
}

mkdir -p live
encode_video 'DEMO FILM' 0x16384A 960 -movflags +faststart film.mp4
encode_video 'DEMO EPISODE' 0x45244F 90 -movflags +faststart episode.mp4
encode_video 'DEMO CHANNEL' 0x24451F 120 -f segment -segment_format mpegts -segment_time 3.99 'live/%d.mpegts'

# Two audio tracks and a subtitle track. The picture turns white when the Turkish track's tone begins.
printf '1\n00:00:00,000 --> 00:00:06,000\nEmbedded subtitle\n' | ffmpeg -y -loglevel error \
  -f lavfi -i "color=c=black:s=640x360:r=10:d=6,negate=enable='gte(t,2)'" \
  -f lavfi -i "aevalsrc='gte(t,2)*sin(880*PI*t)/4':s=22050:d=6" -f lavfi -i 'anullsrc=r=22050:cl=mono:d=6' \
  -f srt -i - -map 0 -map 1 -map 2 -map 3 -c:v libx264 -g 10 -bf 0 -pix_fmt yuv420p -c:a aac -b:a 16k -c:s srt \
  -metadata:s:1 language=tur -metadata:s:2 language=eng -metadata:s:2 title=Commentary -metadata:s:3 language=eng \
  tracks.mkv
