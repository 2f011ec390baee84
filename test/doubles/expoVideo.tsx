import omit from 'lodash/omit';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const UNKNOWN_DURATION = isIos ? 0 : -9.223372e15;

/** Reproduces VideoPlayer.swift or VideoPlayer.kt, according to the Jest preset. */
class NativePlayer {
  source = null;
  playing = false;
  currentTime = 0;
  duration = 0;
  preservesPitch = isIos;
  timeUpdateEventInterval = 0;
  subtitleTrack = null;
  isAudioEnabled = true;
  isReleased = false;
  /** The number of sources that were loaded while another one was still open. */
  overlapCount = 0;
  /** ExpoVideoPlaybackService.kt leaves the foreground on a pause. */
  hasForegroundService = false;
  #pendingSource = null;
  #rate = 1;
  #audioTrack = null;
  #subscriptions = new Set();

  get playbackRate() {
    return this.#rate;
  }

  set playbackRate(rate) {
    this.#rate = rate;
    if (isIos) this.playing = true;
  }

  get audioTrack() {
    return this.#audioTrack;
  }

  set audioTrack(track) {
    this.#audioTrack = track;
    this.isAudioEnabled = isIos || track !== null;
  }

  play() {
    if (this.isReleased) throw new Error('The shared object is released');
    this.playing = true;
    // Android refuses to start a foreground service from the background.
    if (!isIos && !nativeVideo.isInBackground) this.hasForegroundService = true;
  }

  pause() {
    if (this.isReleased) throw new Error('The shared object is released');
    this.playing = false;
    this.hasForegroundService = false;
  }

  async replaceAsync(source) {
    if (source && this.source) this.overlapCount++;
    // iOS resolves before it installs the item, and reports the previous one until then.
    if (isIos && source && this.source) return void (this.#pendingSource = source);
    this.#installItem(source);
    await Promise.resolve();
    this.emit('statusChange', { status: source ? 'loading' : 'idle' });
    if (!source && !isIos) this.emit('playToEnd');
    if (!source && isIos) setPictureInPicture(false);
  }

  #installItem(source) {
    this.#pendingSource = null;
    Object.assign(this, { source, currentTime: 0, duration: 0, subtitleTrack: null });
    this.emit('sourceChange', { source });
  }

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.#subscriptions.add(subscription);
    return { remove: () => this.#subscriptions.delete(subscription) };
  }

  emit(eventName, payload) {
    for (const subscription of this.#subscriptions) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  /** A track that Android cannot decode has `isSupported: false`, and the player still gets ready. */
  finishLoading({
    durationSec = UNKNOWN_DURATION,
    videoTracks = [],
    audioTracks = [],
    subtitleTracks = [],
  } = {}) {
    const toNativeTrack = (track) => (isIos ? omit(track, ['id', 'isSupported']) : track);
    if (this.#pendingSource) this.#installItem(this.#pendingSource);
    this.duration = durationSec;
    this.emit('sourceLoad', {
      videoSource: this.source,
      availableVideoTracks: videoTracks,
      availableAudioTracks: audioTracks.map(toNativeTrack),
      availableSubtitleTracks: subtitleTracks.map(toNativeTrack),
    });
    this.emit('statusChange', { status: 'readyToPlay' });
  }

  advanceTo(currentTime) {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime });
  }
}

/** The mounted player and view. `pictureInPicture` is `allowed`, `denied` or `unsupported`. */
export const nativeVideo = {};

export function resetNativeVideo() {
  Object.assign(nativeVideo, {
    player: null,
    viewProps: null,
    pictureInPicture: 'allowed',
    isWindowOpen: false,
    isInBackground: false,
  });
}

export function setPictureInPicture(isWindowOpen) {
  if (isWindowOpen === nativeVideo.isWindowOpen) return;
  nativeVideo.isWindowOpen = isWindowOpen;
  if (isWindowOpen) nativeVideo.viewProps.onPictureInPictureStart();
  else nativeVideo.viewProps.onPictureInPictureStop();
}

export function useVideoPlayer(_source, setup) {
  const [player] = useState(() => {
    const newPlayer = new NativePlayer();
    setup(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    nativeVideo.player = player;
    return () => void Promise.resolve().then(() => Object.assign(player, { isReleased: true }));
  }, [player]);
  return player;
}

export function VideoView({ ref, ...props }) {
  useEffect(() => {
    nativeVideo.viewProps = props;
  });
  useImperativeHandle(ref, () => ({
    async startPictureInPicture() {
      if (nativeVideo.pictureInPicture === 'unsupported') throw new Error('Unsupported');
      if (nativeVideo.pictureInPicture === 'allowed') setPictureInPicture(true);
    },
  }));
  return null;
}
