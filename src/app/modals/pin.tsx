import { PinRequestScreen } from '~/components/parental/PinRequestScreen';

export default function PinRoute() {
  return <PinRequestScreen />;
}
