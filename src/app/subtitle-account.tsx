import { SubtitleAccountScreen } from '~/components/subtitles/SubtitleAccountScreen';

export default function SubtitleAccountRoute() {
  return <SubtitleAccountScreen />;
}
