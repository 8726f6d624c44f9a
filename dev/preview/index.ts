import './preview.css';

import { createApp } from '@/createApp';
import { registerRootComponent } from 'expo';

import { applyTestLogin } from './applyTestLogin';
import { applyFontScale } from './fontScale';
import { createPreviewServices } from './services';

// The preview is served three ports above the API; see dev/stack.ts.
const basePort = Number(location.port) - 3;
const services = createPreviewServices(
  `http://127.0.0.1:${basePort}`,
  `http://127.0.0.1:${basePort + 1}`,
);

applyFontScale();
void applyTestLogin(services).then(() => registerRootComponent(createApp(services)));
