import assert from 'node:assert/strict';
import sharp from 'sharp';
import {bodyOf, clientOf} from '../server/testing/client.js';
import {goToTab, openSample, signOut, signUpOnScreen} from './steps/account.js';
import {fillIn} from './steps/forms.js';
import {looksRight} from './steps/looks.js';
import {eventually, journey} from './support/index.js';

const logoFile = async () => ({
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: await sharp({
    create: {width: 300, height: 100, channels: 4, background: '#2F4B4680'},
  })
    .png()
    .toBuffer(),
});

journey(
  'a newcomer signs up and sets up, and each slip is named',
  async ({open, server}) => {
    const phone = await open({timezoneId: 'Pacific/Auckland'});
    await fillIn(phone, {Email: 'not an email'});
    await phone.tap('Sign in');
    await phone.see('Enter an email address');
    await phone.see('Enter your password.');
    await looksRight(phone);
    const credentials = await signUpOnScreen(phone);

    await fillIn(phone, {
      'Contact lines': ' 07700 900100 \n\noffice@example.com',
      'VAT rate': '120',
      'Quotes valid for': '12abc',
      'Payment due in': '7.5',
      'Review link': 'my reviews',
    });
    await phone.tap('Save');
    for (const problem of [
      'Enter your business name.',
      'Enter a number from 0 to 100 %.',
      'Type a number',
      'Enter a whole number.',
      'Enter a link that starts with https://',
    ]) {
      await phone.see(problem);
    }
    await eventually(async () => {
      const {y} = await phone.field('Business name').boundingBox();
      assert.ok(y > 80 && y < 400, 'the first problem is brought into view');
    });
    await looksRight(phone);

    const chooseLogo = file =>
      phone.choose(file, () => phone.tap('Choose logo from library'));
    await chooseLogo({
      name: 'a.png',
      mimeType: 'image/png',
      buffer: Buffer.from('text'),
    });
    await phone.see(/a\.png.*picture/);
    await chooseLogo(await logoFile());
    // A white logo would be lost on the paper beside it.
    const onColour = await phone.page
      .getByRole('img', {name: 'Your logo on your colour'})
      .first()
      .screenshot();
    assert.ok((await sharp(onColour).stats()).dominant.g < 128);
    await phone.tap(/^My logo is white/);
    await phone.tap('Remove logo');
    await phone.tap('Put the logo back');

    await fillIn(phone, {
      'Business name': '  Fern & Sons <Tiling> ',
      'VAT rate': '1.500',
      'Quotes valid for': '21 days',
      'Payment due in': '7',
      'Review link': 'https://example.com/review',
    });
    await phone.tap('1.5');
    assert.equal(await phone.field('VAT rate').inputValue(), '1.5');
    await phone.fill('VAT rate', '13,5%');
    await phone.tap(/^Currency/);
    await phone.tap('Euro (EUR)');
    await phone.tap('Save');
    await phone.see('Charge 13.5 % VAT with no VAT number?');
    await phone.tap('Change it');
    await phone.fill('VAT number', 'IE0000000X');
    await phone.tap('Save');
    await phone.see('Add your first customer');
    await phone.see('All saved');
    await looksRight(phone);

    const owner = clientOf(
      server.url,
      await bodyOf(clientOf(server.url).post('/auth/login', credentials)),
    );
    const [business] = await owner.records('business');
    const expected = {
      name: 'Fern & Sons <Tiling>',
      contactLines: ['07700 900100', 'office@example.com'],
      logoOnColour: true,
      vatRate: 13.5,
      vatNumber: 'IE0000000X',
      currency: 'EUR',
      quoteValidityDays: 21,
      paymentTermsDays: 7,
      timeZone: 'Pacific/Auckland',
    };
    assert.deepEqual(business, {...business, ...expected});
    assert.equal((await owner.get(`/photos/${business.logoKey}`)).status, 200);

    await signOut(phone);
    await fillIn(phone, {
      Email: credentials.email,
      Password: 'not the password',
    });
    await phone.tap('Sign in');
    await phone.see('do not match an account');
    await phone.signIn(credentials);
    await phone.see('Add your first customer');
  },
);

journey(
  'a failed sign-in becomes an account once the address is confirmed, with a logo from the camera',
  async ({open, server}) => {
    const phone = await open({permissions: ['camera']});
    await phone.tap(/^Change server/);
    await phone.fill('Server address', 'my server');
    await phone.tap('Use this server');
    await phone.see('Enter an address');
    await phone.tap('Close');
    await phone.tap('Keep editing');
    await phone.fill(
      'Server address',
      ` ${server.url.slice('http://'.length)}/ `,
    );
    // A page that loads just as the service worker activates is never controlled by it.
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    await Promise.all([
      phone.page.waitForEvent('load'),
      phone.tap('Use this server'),
    ]);

    await fillIn(phone, {Email: ' Newcomer@Example.com', Password: 'short'});
    await phone.goOffline();
    await phone.tap('Sign in');
    await phone.see('The server cannot be reached');
    assert.equal(await phone.control('Create an account').count(), 0);
    await phone.goOnline();
    await phone.tap('Sign in');
    await phone.tap('Create an account');
    await phone.see(/newcomer@example\.com/i);
    await looksRight(phone);
    await phone.tap('Change the address');
    await phone.tap('Create an account');
    await phone.tap('Create account');
    await phone.see('Use at least 8 characters.');
    await phone.fill('Password', 'long enough now');
    await phone.tap('Sign up');
    await phone.tap('Take logo with camera');
    await phone.tap('Take photo');
    await phone.page.getByRole('img', {name: 'Your logo'}).first().waitFor();
  },
);

journey(
  'the sample is marked, settings are kept, and a member sees less',
  async ({open, signUp, server}) => {
    const owner = await signUp();
    const joiner = await signUp(null);
    const {code} = await bodyOf(
      owner.post('/members/invite', {email: joiner.email}),
    );
    await bodyOf(
      clientOf(server.url, joiner.account).post('/members/accept', {code}),
    );

    const phone = await open();
    await openSample(phone);
    await looksRight(phone);
    await goToTab(phone, 'Settings');
    await phone.control(/^Business details/).waitFor();
    await looksRight(phone);
    await phone.tap('Millimetres');
    await phone.tap('Dark');
    await phone.tap('Leave the sample');

    await phone.signIn(joiner);
    await phone.see('Add your first customer');
    await goToTab(phone, 'Settings');
    await phone.page.reload();
    await phone.see('Team member');
    for (const name of ['Millimetres', 'Dark']) {
      assert.equal(await phone.control(name).isChecked(), true);
    }
    for (const name of [/^Business details/, /^Branding/, /^Materials &/]) {
      assert.equal(await phone.control(name).count(), 0);
    }
    await phone.page.goto('/?screen=BusinessSetup');
    await phone.see('Only the owner can change this');
  },
);
