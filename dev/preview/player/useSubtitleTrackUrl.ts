import { useEffect, useState } from 'react';

/** Returns the SubRip file at `subtitleUri` as a WebVTT data URL, which a `<track>` can load. */
export function useSubtitleTrackUrl(subtitleUri: string | undefined): string | null {
  const [trackUrl, setTrackUrl] = useState<string | null>(null);

  useEffect(() => {
    if (!subtitleUri) return;
    const controller = new AbortController();
    fetch(subtitleUri, { signal: controller.signal })
      .then((response) => response.text())
      .then((srtText) => {
        const vttText = `WEBVTT\n\n${srtText.replace(/(:\d\d),(\d{3})/g, '$1.$2')}`;
        setTrackUrl(`data:text/vtt;charset=utf-8,${encodeURIComponent(vttText)}`);
      })
      // VLC also keeps playing when a subtitle file cannot be read.
      .catch(() => undefined);
    return () => controller.abort();
  }, [subtitleUri]);

  return trackUrl;
}
