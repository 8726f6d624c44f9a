import { expect, test } from './support/fixtures';
import { createCsvFile } from './support/spreadsheets';

test.use({ townOptions: { language: 'en', features: [] } });

const IBAN = 'UA213223130000026007233566001';

test('the accountant imports a statement and assigns the rest', async ({ openApp, town }) => {
  await town.callApi('manager', 'PUT', '/town/bank-account', {
    recipientName: 'Town',
    iban: IBAN,
    taxCode: '32855961',
  });
  const statement = createCsvFile('statement.csv', [
    'Рахунок;Дата операції;Кореспондент;Сума;Призначення платежу',
    `${IBAN};05.01.2026;Payer;500.00;буд. 12`,
    `${IBAN};06.01.2026;KOVAL OLENA;70.00;Комунальні`,
  ]);
  const phone = await openApp('accountant', '/bank-statements');

  await phone.pressButton('Import a statement');
  await phone.pickFiles('Choose a file', [statement]);
  await phone.pressButton('Post payments');
  await phone.pressButton('Post to house 12');

  await expect(phone.getText('No payments here')).toBeVisible();
  expect(await town.callApi('owner', 'GET', '/bills/overview')).toMatchObject({ balance: -57000 });
});
