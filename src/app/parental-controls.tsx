import { ParentalControlsScreen } from '~/components/parental/ParentalControlsScreen';

export default function ParentalControlsRoute() {
  return <ParentalControlsScreen />;
}
