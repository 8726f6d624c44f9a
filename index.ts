import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

registerRootComponent(createApp(createDeviceServices(apiUrl)));
