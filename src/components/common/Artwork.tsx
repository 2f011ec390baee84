import { Image, type ImageContentFit } from 'expo-image';
import { use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '~/data/useServices';
import { PASSWORD_PLACEHOLDER, unmaskPassword } from '~/iptv/credentials';

import { ArtworkPasswordContext } from './ArtworkPasswordProvider';

type Props = {
  /** As stored, with the password masked. */
  url: string | null | undefined;
  /** Sets the size and the corners. */
  className: string;
  contentFit?: ImageContentFit;
  blurRadius?: number;
  /** Displayed when `url` is missing or fails to load. A reconnect loads it again. */
  children?: ReactNode;
};

const FADE_DURATION_MS = 200;

export function Artwork({ url, className, contentFit = 'cover', blurRadius, children }: Props) {
  const { connectivity } = useServices();
  const password = use(ArtworkPasswordContext);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasPassword = url?.includes(PASSWORD_PLACEHOLDER) ?? false;
  const uri = url && (password !== null || !hasPassword) ? unmaskPassword(url, password) : null;

  useEffect(() => {
    if (failedUri === null) return;
    return connectivity.subscribe(() => {
      if (connectivity.getState().isConnected) setFailedUri(null);
    });
  }, [connectivity, failedUri]);

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-surfaceRaised ${className}`}>
      {uri === null || uri === failedUri ? (
        children
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={url}
          // A disk cache can record the request URL.
          cachePolicy={hasPassword ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          blurRadius={blurRadius}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}
