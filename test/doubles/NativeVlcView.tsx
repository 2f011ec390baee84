import isEqual from 'lodash/isEqual';
import { Component } from 'react';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const DISABLE_TRACK = { id: -1, name: 'Disable' };

/** `players` lists every native player that was created. `view` is null while none is mounted. */
export const nativeVlc = { view: null, players: [] };

/** Android releases a player on an executor, where a stalled stream blocks until this call. */
export function finishRelease(player) {
  player.isReleased = true;
  if (nativeVlc.view && !nativeVlc.view.player) nativeVlc.view.openSource();
}

function createPlayer({ uri, initType, initOptions, mediaOptions, ...decoderFields }) {
  const { hwDecoderEnabled, hwDecoderForced } = decoderFields;
  if (isIos && initOptions.some((option) => /\P{ASCII}/u.test(option)))
    throw new Error('VLCLibrary passes a non-ASCII option to libvlc_new as NULL');
  return {
    uri,
    initOptions: initType === 2 ? initOptions : [],
    mediaOptions,
    hasHardwareDecoder: isIos || (hwDecoderEnabled === 1 && hwDecoderForced !== undefined),
    isPaused: false,
    isStalled: false,
    isReleased: false,
    aspectRatio: null,
    rate: 1,
    seekFractions: [],
    audioTracks: [],
    textTracks: [],
    audioTrackId: null,
    textTrack: null,
  };
}

const PROP_SETTERS = {
  paused: (player, isPaused) => Object.assign(player, { isPaused }),
  rate: (player, rate = 0) => Object.assign(player, { rate }),
  videoAspectRatio: (player, aspectRatio = null) => Object.assign(player, { aspectRatio }),
  audioTrack(player, trackId = 0) {
    if (player.audioTracks.some(({ id }) => id === trackId)) player.audioTrackId = trackId;
  },
  seek(player, fraction = 0) {
    if (fraction >= 0 && fraction <= 1) player.seekFractions.push(fraction);
  },
  textTrack(player, trackId = 0) {
    if (trackId === DISABLE_TRACK.id) player.textTrack = null;
    else player.textTrack = player.textTracks.find(({ id }) => id === trackId) ?? player.textTrack;
  },
  subtitleUri(player, location) {
    if (!location?.startsWith(isIos ? 'file://' : '/')) return;
    const path = isIos ? decodeURIComponent(location.slice('file://'.length)) : location;
    const id = 100 + player.textTracks.length;
    player.textTrack = { id, name: `Track ${id}`, path };
    player.textTracks.push(player.textTrack);
  },
};

/** Reproduces the patched RCTVLCPlayer.m or ReactVlcPlayerView.java, below VLCPlayer.js. */
export class NativeVlcView extends Component {
  componentDidMount() {
    nativeVlc.view = this;
    // The other initial props are lost, as when they precede the player.
    this.openSource();
  }

  componentDidUpdate(previousProps) {
    if (!isEqual(previousProps.source, this.props.source)) this.openSource();
    if (!this.player) return;
    for (const [name, setProp] of Object.entries(PROP_SETTERS)) {
      if (previousProps[name] !== this.props[name]) setProp(this.player, this.props[name]);
    }
  }

  componentWillUnmount() {
    nativeVlc.view = null;
    if (this.player) this.player.isReleased = isIos || !this.player.isStalled;
  }

  setNativeProps(props) {
    for (const [name, value] of Object.entries(props)) PROP_SETTERS[name](this.player, value);
  }

  openSource() {
    if (nativeVlc.players.some(({ isStalled, isReleased }) => isStalled && !isReleased)) return;
    this.player = createPlayer(this.props.source);
    nativeVlc.players.push(this.player);
  }

  emit(eventName, nativeEvent = {}) {
    this.props[`onVideo${eventName}`]({ nativeEvent });
  }

  emitLoad(tracks = {}) {
    const { audioTracks, audioTrackId, textTracks, videoSize } = Object.assign(
      this.player,
      structuredClone(tracks)
    );
    this.emit('Load', {
      videoSize,
      ...(audioTracks.length > 0 && {
        audioTracks: [DISABLE_TRACK, ...audioTracks],
        audioTrack: audioTrackId,
      }),
      ...(textTracks.length > 0 && { textTracks: [DISABLE_TRACK, ...textTracks] }),
    });
  }

  render() {
    // Development builds of React Native freeze the props of a native view.
    Object.freeze(this.props.source);
    return null;
  }
}
