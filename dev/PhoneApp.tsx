import { App } from '~/App';
import { createDeviceServices } from '~/device/createDeviceServices';

const services = createDeviceServices();

export function PhoneApp() {
  return <App services={services} />;
}
