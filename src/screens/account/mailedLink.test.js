import {readFile} from 'node:fs/promises';
import {outboxFilesTo} from '../../../server/mail/mailer';
import {
  device,
  fill,
  openLink,
  renderApp,
  restartApp,
  see,
  signUp,
  tap,
} from '../../testing';

// What the mailed page's "Open the app" button leads to.
const askForAppLink = async account => {
  await account.post('/auth/magic-link', {email: account.email});
  const files = await outboxFilesTo(process.env.TEST_DATA_DIR, account.email);
  const [page] = /http\S+/.exec(await readFile(files.at(-1), 'utf8'));
  const {body} = await account.get(new URL(page).pathname);
  return /href="(tilingquotes:[^"]+)"/.exec(body)[1];
};

test('a mailed link signs in, whether it starts the app or finds it running', async () => {
  const [first, second] = [
    await signUp(),
    await signUp({name: 'Second Tiling'}),
  ];
  device.startingLink = await askForAppLink(first);
  await renderApp();
  await see('Choose a password');
  await fill('New password', 'a-new-password');
  await tap('Save password');
  await see('Example Tiling');

  device.startingLink = null;
  await restartApp();
  await see('Example Tiling');
  await openLink(await askForAppLink(second));
  await see(second.email);
  await fill('New password', 'another-password');
  await tap('Save password');
  await see('Second Tiling');
});
