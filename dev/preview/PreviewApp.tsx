import axios from 'axios';
import { Toaster } from 'burnt/web';
import { App } from '~/App';

import { adaptScrollEvents } from './adaptScrollEvents';
import { createPreviewServices } from './createPreviewServices';
import { exposeControls } from './exposeControls';

adaptScrollEvents();

// A browser cannot set User-Agent. fetch drops the header; XMLHttpRequest logs an error too.
axios.defaults.adapter = 'fetch';

const services = createPreviewServices();
exposeControls(services);

export function PreviewApp() {
  return (
    <>
      <App services={services} />
      <Toaster position="top-center" />
    </>
  );
}
