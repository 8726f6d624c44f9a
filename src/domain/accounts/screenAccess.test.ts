import { readdirSync } from 'node:fs';
import path from 'node:path';

import { canOpenScreen, SCREEN_ROLES } from './screenAccess';

const ROUTES_DIRECTORY = path.join(__dirname, '../../app/(app)');

test('SCREEN_ROLES lists exactly the signed-in routes', () => {
  const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx') && name !== '_layout.tsx')
    .map((name) => name.replaceAll(path.sep, '/').replace(/(\/_layout)?\.tsx$/, ''));

  expect(Object.keys(SCREEN_ROLES).sort()).toEqual(routeNames.sort());
});

test('an unlisted route is closed', () => {
  expect(canOpenScreen('manager', '(stack)/unlisted')).toBe(false);
});
