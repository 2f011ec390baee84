import { Toaster } from 'burnt/web';
import { App } from '~/App';

import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

export function PreviewApp() {
  return (
    <>
      <App services={services} />
      <Toaster position="top-center" />
    </>
  );
}
