"""Plays one stream with the libVLC calls of the native VLC views, and prints what was rendered.

The argument is a JSON object with the adapter's `source`, `durationMs` and an optional
`subtitleUri` or `audioTrackId`.
"""

import ctypes
import json
import os
import sys
import time

import vlc

WIDTH, HEIGHT = 640, 360
MIN_BRIGHT_VALUE = 200
MIN_TONE_AMPLITUDE = 1000
DARK_VALUES = bytes(range(MIN_BRIGHT_VALUE))

request = json.loads(sys.argv[1])
source = request["source"]
result = {}
picture = ctypes.create_string_buffer(WIDTH * HEIGHT * 4)


@vlc.CallbackDecorators.VideoLockCb
def lock_picture(_context, planes):
    planes[0] = ctypes.addressof(picture)


@vlc.CallbackDecorators.VideoDisplayCb
def inspect_picture(_context, _picture):
    green_values = picture.raw[1::4]
    if green_values[0] >= MIN_BRIGHT_VALUE:
        result.setdefault("whitePictureAtMs", vlc.libvlc_clock() / 1000)
    else:
        result["subtitlePixelCount"] = len(green_values.translate(None, DARK_VALUES))


@vlc.CallbackDecorators.AudioPlayCb
def inspect_samples(_context, samples, sample_count, play_time):
    if max((ctypes.c_int16 * sample_count).from_address(samples), default=0) >= MIN_TONE_AMPLITUDE:
        result.setdefault("toneAtMs", play_time / 1000)


def wait_until_position(position_ms):
    while player.get_time() <= position_ms:
        if player.get_state() in (vlc.State.Error, vlc.State.Ended):
            sys.exit(f"Playback stopped with state={player.get_state()}")
        time.sleep(0.02)


instance = vlc.Instance(source["initOptions"])
player = instance.media_player_new()
player.set_media(instance.media_new(source["uri"], *source["mediaOptions"]))
player.video_set_callbacks(lock_picture, None, inspect_picture, None)
player.video_set_format("RV32", WIDTH, HEIGHT, WIDTH * 4)
player.audio_set_callbacks(inspect_samples, None, None, None, None, None)
player.audio_set_format("S16N", 22050, 1)
player.play()

# The adapter selects tracks after the first progress event.
wait_until_position(0)
result["firstPositionMs"] = player.get_time()
result["audioTracks"], result["textTracks"] = (
    [{"id": track_id, "name": name.decode()} for track_id, name in tracks]
    for tracks in (player.audio_get_track_description(), player.video_get_spu_description())
)
if "audioTrackId" in request:
    player.audio_set_track(request["audioTrackId"])
player.video_set_spu(-1)
if "subtitleUri" in request:
    player.add_slave(vlc.MediaSlaveType.subtitle, request["subtitleUri"], True)

wait_until_position(result["firstPositionMs"] + request["durationMs"])
print(json.dumps(result), flush=True)
# A normal exit would free the callbacks while libVLC's threads still call them.
os._exit(0)
