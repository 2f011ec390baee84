import axios from 'axios';
import { Toaster } from 'burnt/web';
import { App, ROUTE_MODULES } from '~/App';

import { adaptScrollEvents } from './adaptScrollEvents';
import { createPreviewServices } from './createPreviewServices';
import { exposeControls } from './exposeControls';
import { addPhoneFrame, PhoneFrame } from './PhoneFrame';
import { PORTS } from '../ports';
import { SelfTestApp } from '../selfTest/SelfTestApp';

adaptScrollEvents();

// A browser cannot set User-Agent. fetch drops the header; XMLHttpRequest logs an error too.
axios.defaults.adapter = 'fetch';

const services = createPreviewServices();
exposeControls(services);
const routeModules = addPhoneFrame(ROUTE_MODULES);

export function PreviewApp() {
  if (window.location.search === '?self-test') {
    return (
      <PhoneFrame>
        <SelfTestApp
          services={services}
          providerUrl={`http://localhost:${PORTS.provider}`}
          onClose={() => window.location.assign('/')}
        />
      </PhoneFrame>
    );
  }
  return (
    <>
      <App services={services} routeModules={routeModules} />
      <Toaster position="top-center" />
    </>
  );
}
