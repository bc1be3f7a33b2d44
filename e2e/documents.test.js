import assert from 'node:assert/strict';
import {AWKWARD_LOGOS} from '../server/printing/testing/awkwardLogos.js';
import {pdfPictures} from '../server/printing/testing/readPdf.js';
import {seedBathroom} from '../server/printing/testing/seedBathroom.js';
import {looksRight} from './steps/looks.js';
import {eventually, journey} from './support/index.js';

const frameOf = (phone, title) =>
  phone.page.frameLocator(`iframe[title="${title}"]`);

const chooseLogo = (phone, file) =>
  phone.choose(file, () => phone.tap('Choose logo from library'));

const shapeOfLogo = frame =>
  frame.getByAltText('Fern Tiling logo').evaluate(async logo => {
    await logo.decode();
    return logo.naturalWidth / logo.naturalHeight;
  });

journey(
  'branding follows each change, and reaches the quote’s PDF',
  async ({signUp, open}) => {
    const account = await signUp();
    const {quoteId} = await seedBathroom(account);
    const phone = await open({account, path: '/?screen=Branding'});
    const preview = frameOf(phone, 'Preview of your branding');

    await phone.tap('Studio');
    await preview.locator('aside').first().waitFor();
    await phone.tap('Ochre');
    await eventually(async () =>
      assert.match(
        await preview.locator('style').textContent(),
        /--brand:#F2B705/,
      ),
    );
    await chooseLogo(phone, {
      name: 'van.jpg',
      mimeType: 'image/jpeg',
      buffer: await AWKWARD_LOGOS['on its side'].draw(),
    });
    await eventually(async () =>
      assert.equal((await shapeOfLogo(preview)).toFixed(2), '1.50'),
    );

    await chooseLogo(phone, {
      name: 'prices.png',
      mimeType: 'image/png',
      buffer: Buffer.from('Not a picture'),
    });
    await phone.see(/prices\.png.* could not be read as a picture/);
    assert.equal((await shapeOfLogo(preview)).toFixed(2), '1.50');

    const terms = '<img src=x onerror="alert(1)"> & <b>bold</b>';
    await phone.fill('Terms', terms);
    await preview.getByText(terms).waitFor();
    await phone.fill('Colour code', 'greenish');
    await phone.tap('Save');
    await phone.see(/Type a colour code/);
    await looksRight(phone);
    await phone.fill('Colour code', '7a2e2e');
    await phone.tap('Save');
    await phone.see(/Branding saved/);

    await phone.page.goto(`/?screen=DocumentPreview&type=quote&id=${quoteId}`);
    await frameOf(phone, 'Draft quote')
      .getByText(/Page 1 of/)
      .waitFor();
    await looksRight(phone);
    const {fileName, text, bytes} = await phone.shared(() =>
      phone.tap('Share draft PDF'),
    );
    assert.equal(fileName, 'Draft quote Fern Tiling.pdf');
    assert.match(text, /Total +£2,286\.62/);
    assert.ok(text.includes(terms));
    const [logo] = pdfPictures(bytes);
    assert.equal((logo.width / logo.height).toFixed(2), '1.50');
    const [{layout, brandColour}] = await account.records('business');
    assert.deepEqual(
      {layout, brandColour},
      {layout: 'studio', brandColour: '#7A2E2E'},
    );
  },
);

journey(
  'a logo chosen with no signal is on the preview and the printout',
  async ({signUp, open}) => {
    const account = await signUp();
    const {quoteId} = await seedBathroom(account);
    const phone = await open({account, path: '/?screen=Branding'});
    await phone.see('Brand colour');
    await phone.goOffline();
    await chooseLogo(phone, {
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: await AWKWARD_LOGOS.transparent.draw(),
    });
    await phone.see('My logo is white');
    await phone.tap('Save');
    await phone.see(/Branding saved/);

    await phone.page.goto(`/?screen=DocumentPreview&type=quote&id=${quoteId}`);
    await phone.tap('Phone size');
    const preview = frameOf(phone, 'Draft quote');
    await preview.getByText('17.20 m² × £45.00').waitFor();
    assert.equal(await shapeOfLogo(preview), 1);

    await phone.tap('Share draft PDF');
    assert.match(await phone.printed(), /£2,286\.62[^]*Page 1 of/);
    assert.equal(
      await shapeOfLogo(phone.page.frameLocator('iframe.printing')),
      1,
    );
  },
);
