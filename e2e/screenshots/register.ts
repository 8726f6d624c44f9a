import { defineScreenshots } from '../support/screenshots';

defineScreenshots('register', [
  { name: 'log', login: 'manager', path: '/audit-log', states: ['loading', 'empty', 'error'] },
  { name: 'accountant-bills', login: 'accountant', path: '/money' },
  { name: 'accountant-meters', login: 'accountant', path: '/readings' },
  { name: 'accountant-houses', login: 'accountant', path: '/register' },
  {
    name: 'accountant-house',
    login: 'accountant',
    path: async (town) => `/houses/${town.houseIds['23']}`,
  },
  {
    name: 'archived-house',
    login: 'manager',
    path: async (town) => `/houses/${town.houseIds['24']}`,
  },
  { name: 'technician-work', login: 'technician', path: '/work' },
]);
