import 'intl-pluralrules';
import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { startCrashReports } from '@/services/crashReports';
import { SessionManager } from '@/services/SessionManager';
import type { Services } from '@/services/types';

const routes = require.context('./app');

/** Returns the root component. Each entry point passes its own `services`. */
export function createApp(services: Services): ComponentType {
  startCrashReports();
  services.background.defineTask(() => SessionManager.flushQueueInBackground(services));
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
