/** Works around two faults of expo-video's browser build. */
export function adaptVideoElement(): void {
  const { play, setAttribute } = HTMLVideoElement.prototype;

  // It ignores the promise of `play()`, which rejects after a pause or a failed load.
  HTMLVideoElement.prototype.play = function playVideo() {
    return play.call(this).catch(() => undefined);
  };

  // Its first render after `replaceAsync` assigns the same `src` again, which restarts the stream.
  HTMLVideoElement.prototype.setAttribute = function setChangedAttribute(name, value) {
    if (this.getAttribute(name) !== value) setAttribute.call(this, name, value);
  };
}
