import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';

export function DownloadPoster({ url }: { url: string | null }) {
  return (
    <Artwork url={url} className="h-[60px] w-10 rounded-thumbnail">
      <Icon name="film-outline" size={18} color="textMuted" />
    </Artwork>
  );
}
