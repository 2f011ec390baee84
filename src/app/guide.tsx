import { GuideScreen } from '~/components/epg/GuideScreen';

export default function GuideRoute() {
  return <GuideScreen />;
}
