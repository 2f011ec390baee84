import { AboutScreen } from '~/components/about/AboutScreen';

export default function AboutRoute() {
  return <AboutScreen />;
}
