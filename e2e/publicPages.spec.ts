import { expect, test } from './support/fixtures';
import { API_URL } from './support/stack';

test('the join page hands its code to the app', async ({ page }) => {
  await expect(() => page.goto(`${API_URL}/join/K7MQ2XHD`)).toPass();

  await expect(page.getByRole('link', { name: 'Open in Sadyba' })).toHaveAttribute(
    'href',
    'sadyba://join?code=K7MQ2XHD',
  );
});

test('the app shows the server’s privacy notice signed out', async ({ openApp }) => {
  const { page } = await openApp(null, '/privacy');

  await expect(page.getByRole('heading', { name: 'What is stored' })).toBeVisible();
});
