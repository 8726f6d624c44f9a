import 'intl-pluralrules';
import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { startCrashReports } from '@/services/crashReports';
import type { Services } from '@/services/types';

const routes = require.context('./app');

/** Returns the root component. Each entry point hands in its own `services`. */
export function createApp(services: Services): ComponentType {
  startCrashReports();
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
