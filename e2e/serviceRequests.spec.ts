import { createPhoto, expect, test } from './support/fixtures';
import type { Phone, TestFile } from './support/Phone';
import { API_URL } from './support/stack';
import type { Town } from './support/town';

const DESCRIPTION = 'Street light is out';
const PDF_NAME = 'Акт №5.pdf';
const PDF_CONTENT =
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
  '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

test.use({ townOptions: { language: 'en', features: [] } });

function createPdf(name: string, byteCount = PDF_CONTENT.length): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(byteCount, PDF_CONTENT) };
}

async function createRequestPath(town: Town): Promise<string> {
  const request = await town.callApi('owner', 'POST', '/requests', {
    category: 'electrical',
    description: DESCRIPTION,
  });
  return `/requests/${request.id}`;
}

async function attachPdf(phone: Phone, file: TestFile): Promise<void> {
  await phone.pressButton('Attach');
  await phone.pickFiles('Choose a PDF', [file]);
}

async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.getInput('Message').fill(text);
  await phone.pressButton('Send');
  await expect(phone.getInput('Message')).toBeEmpty();
  await expect(phone.getText(text)).toBeVisible();
}

test(
  "a request's PDF opens from the chat, and an oversized file is rejected",
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const phone = await openApp('owner', '/requests/new');
    await phone.getInput('What happened?').fill(DESCRIPTION);

    await attachPdf(phone, createPdf('Scan.pdf', 20 * 2 ** 20));
    await expect(phone.getText('“Scan.pdf” is too large. The limit is 15 MB.')).toBeVisible();

    await attachPdf(phone, createPdf(PDF_NAME));
    await phone.pressButton('Send request');
    await phone.pressButton(/Акт №5\.pdf PDF/);

    await expect(phone.page.getByRole('heading', { name: PDF_NAME })).toBeVisible();
    const viewerSource = await phone.page.getByTitle('PDF').getAttribute('src');
    const downloadedContent = await phone.page.evaluate(
      async (url) => (await fetch(url)).text(),
      String(viewerSource),
    );
    expect(downloadedContent).toBe(PDF_CONTENT);
  },
);

test('a request with a PDF is resolved in a live chat', async ({ openApp }) => {
  const manager = await openApp('manager', '/requests');
  const owner = await openApp('owner', '/requests/new');
  await owner.getInput('What happened?').fill(DESCRIPTION);
  await attachPdf(owner, createPdf(PDF_NAME));
  await owner.pressButton('Send request');

  await manager.pressButton(/Street light is out/);
  await expect(manager.getText(PDF_NAME)).toBeVisible();
  await sendMessage(manager, 'When are you home?');
  await manager.pressButton('Actions');
  await manager.pressButton('Wait for the resident');
  await expect(owner.getText('When are you home?')).toBeVisible();
  await expect(owner.getText('Needs your reply')).toBeVisible();

  await sendMessage(owner, 'After three');
  await expect(manager.getText('After three')).toBeVisible();
  await manager.pressButton('Actions');
  await manager.pressButton('Mark as resolved');

  await expect(owner.getButton('Reopen')).toBeVisible();
});

test('an assigned request appears under Mine', async ({ openApp, town }) => {
  await createRequestPath(town);
  const phone = await openApp('manager', '/requests');
  await phone.selectChoice('Mine');
  await expect(phone.getText('No such requests')).toBeVisible();
  await phone.selectChoice('Open');
  await phone.pressButton(/Street light is out/);

  await phone.pressButton('Actions');
  await phone.pressDialogButton('Assign');
  await phone.selectChoice(/You$/);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.pressButton('Back');
  await phone.selectChoice('Mine');

  await expect(phone.getButton(/Street light is out/)).toBeVisible();
});

test('a request with a photo takes 6 taps from Home', async ({ openApp, town }) => {
  const phone = await openApp('owner');

  await phone.pressButton('Request');
  // Two taps: one opens the picker and one selects.
  await phone.page.getByRole('combobox').selectOption({ label: 'Roads' });
  await phone.getInput('What happened?').fill('Pothole by the turn');
  await phone.pressButton('Attach');
  await phone.pickFiles('Take a photo', [createPhoto('pothole.png')]);
  await phone.pressButton('Send request');

  await expect(phone.getButton(/^pothole\./)).toBeVisible();
  expect(await town.listItems('manager', '/requests')).toMatchObject([{ category: 'roads' }]);
});

test('queued messages arrive once and in order across a lost reply and a restart', async ({
  openApp,
  town,
}) => {
  const path = await createRequestPath(town);
  const phone = await openApp('owner', path);
  const listTexts = async () =>
    (await town.listItems<{ text: string }>('manager', `${path}/messages`))
      .map((message) => message.text)
      .reverse();
  await expect(phone.getText(DESCRIPTION)).toHaveCount(2);
  await phone.setOffline(true);
  for (const text of ['1', '2', '3']) {
    await sendMessage(phone, text);
  }

  // The server stores every attempt at message 2, but no reply reaches the phone. A context route
  // has lower priority than the page route that simulates being offline.
  const context = phone.page.context();
  await context.route(`${API_URL}${path}/messages`, async (route) => {
    if (route.request().postDataJSON()?.text !== '2') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort('connectionreset');
  });
  await phone.setOffline(false);
  await expect.poll(listTexts).toEqual([DESCRIPTION, '1', '2']);
  await phone.setOffline(true);
  await context.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.restartApp(path);
  await expect(phone.getText('3')).toBeVisible();
  await phone.setOffline(false);
  await sendMessage(phone, '4');

  await expect.poll(listTexts).toEqual([DESCRIPTION, '1', '2', '3', '4']);
  // The inverted list has the newest message first in the DOM.
  await expect(phone.getText(/^[1-4]$/)).toHaveText(['4', '3', '2', '1']);
});

test('an attachment queued offline is sent after a restart', async ({ openApp, town }) => {
  const path = await createRequestPath(town);
  const phone = await openApp('owner', path);
  await expect(phone.getText(DESCRIPTION)).toHaveCount(2);
  await phone.setOffline(true);
  await attachPdf(phone, createPdf(PDF_NAME));
  await sendMessage(phone, 'The report');

  await phone.restartApp(path);
  await expect(phone.getText('Waiting for a connection')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(async () => (await town.listItems('manager', `${path}/messages`))[0])
    .toMatchObject({ text: 'The report', attachments: [{ name: PDF_NAME }] });
});
