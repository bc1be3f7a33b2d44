import {Buffer} from 'node:buffer';
import {screen, waitFor} from '@testing-library/react-native';
import {seedBathroom} from '../../../server/printing/testing/seedBathroom';
import {
  device,
  examplePicture,
  fill,
  goOffline,
  renderApp,
  see,
  signUp,
  tap,
} from '../../testing';

const previewed = () =>
  screen.getByLabelText('Preview of your branding').props.source.html;

test('branding set with no signal is on the PDF that the phone prints', async () => {
  const account = await signUp();
  await seedBathroom(account);
  await renderApp({account});
  await tap(/^Settings/);
  await tap(/^Branding/);
  await goOffline();

  const logo = examplePicture.bytes.toString('base64');
  device.library = [examplePicture];
  await tap('Choose logo from library');
  await tap('Classic');
  await fill('Legal name', 'Fern & <Sons>');
  await waitFor(() => expect(previewed()).toContain('Fern &amp; &lt;Sons&gt;'));
  await waitFor(() => expect(previewed()).toContain(logo));

  device.library = [
    {bytes: Buffer.from('words'), type: 'text/plain', fileName: 'notes.txt'},
  ];
  await tap('Choose logo from library');
  await see('“notes.txt” could not be read as a picture');
  await tap('Save');
  await see('Branding saved');

  await tap(/^Jobs/);
  await tap(/^Family bathroom/);
  await tap(/^Draft/);
  await tap('Preview PDF');
  await tap('Share draft PDF');
  await waitFor(() => expect(device.shares).toHaveLength(1));
  const [{fileName, text, html}] = device.shares;
  expect(fileName).toBe('Draft quote Fern Tiling.pdf');
  expect(text).toContain('Fern &amp; &lt;Sons&gt;, trading as Fern Tiling');
  expect(text).toContain('£2,286.62');
  expect(html).toContain(logo);
  expect(html).toContain('font-family:"Document Serif"');
});
