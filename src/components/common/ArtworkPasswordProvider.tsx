import { createContext, type ReactNode } from 'react';

import { useActivePlaylistId, usePlaylistSecrets } from '~/data/query.playlists';

export const ArtworkPasswordContext = createContext<string | null>(null);

/** Some providers put the password in logo URLs. One query serves every `Artwork`. */
export function ArtworkPasswordProvider({ children }: { children: ReactNode }) {
  const secrets = usePlaylistSecrets(useActivePlaylistId());
  return (
    <ArtworkPasswordContext value={secrets.data?.password ?? null}>
      {children}
    </ArtworkPasswordContext>
  );
}
