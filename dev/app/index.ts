import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { FakePushService } from '../FakePushService';

// The phone loaded this bundle from the computer that also runs the API.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const basePort = Number(process.env.EXPO_PUBLIC_DEV_BASE_PORT);

registerRootComponent(
  createApp({
    ...createDeviceServices(`http://${host}:${basePort}`),
    push: new FakePushService(`http://${host}:${basePort + 1}`),
  }),
);
