import { defineLargeTextScreenshots } from '../support/screenshots';
import type { Login } from '../support/town';

const PATHS: [Login, string[]][] = [
  ['owner', ['/', '/services', '/security', '/bookings', '/more', '/bills']],
  ['owner', ['/passes/new', '/requests/new']],
  ['manager', ['/', '/services', '/security', '/bookings', '/manage', '/bills/new', '/events/new']],
  ['guard', ['/gate', '/alarms', '/surveillance', '/pass-entries/new']],
  ['accountant', ['/money', '/readings', '/register']],
  ['technician', ['/work']],
];

defineLargeTextScreenshots(
  'layout',
  PATHS.flatMap(([login, paths]) =>
    paths.map((path) => ({
      name: login + path.replaceAll('/', '-').replace(/-$/, ''),
      login,
      path,
    })),
  ),
);
