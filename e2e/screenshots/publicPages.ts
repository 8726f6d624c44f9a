import { definePageScreenshots } from '../support/screenshots';

definePageScreenshots('publicPages', {
  privacy: '/privacy',
  'delete-account': '/delete-account',
  join: '/join/K7MQ2XHD',
});
