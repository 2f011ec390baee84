import { renderApp } from '../../renderApp';
import { openWatchHistory } from '../../watchHistory';

export async function openDetails(installation, kind, title) {
  const item = await (await openWatchHistory(installation)).findByTitle(kind, title);
  const initialUrl = `/${kind}-detail?itemId=${encodeURIComponent(item.id)}`;
  await renderApp({ services: installation.services, initialUrl });
}
