// Each device service, through its library's own JavaScript, against stand-ins for the native side.
import {createRef} from 'react';
import {Platform} from 'react-native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {device} from '../testing/device';
import {changeConnection} from '../testing/modules/network';
import {examplePicture} from '../testing/modules/pictures';
import {isShareSheetUp} from '../testing/modules/sharing';
import {CameraView, askForCamera} from './CameraView';
import {DayPicker} from './DayPicker';
import {HtmlView} from './HtmlView';
import {
  fileDataUri,
  hasFile,
  keepFile,
  removeFile,
  removeFolder,
  saveBytes,
} from './files';
import {currentPosition} from './location';
import {onConnectionChange} from './network';
import {makePdf} from './pdf';
import {pickPictures} from './picker';
import {share} from './share';

describe('files', () => {
  test('a picked picture is kept whole, and can be kept again under the same name', async () => {
    device.library = [examplePicture];
    const [{uri}] = await pickPictures();
    await keepFile('account/logo', uri);
    await keepFile('account/logo', uri);
    expect(await fileDataUri('account/logo', 'image/png')).toBe(
      `data:image/png;base64,${examplePicture.bytes.toString('base64')}`,
    );
  });

  test('removing a folder leaves its neighbour, and removing what is gone is harmless', async () => {
    await saveBytes('one/logo', new ArrayBuffer(4));
    await saveBytes('one-more/logo', new ArrayBuffer(4));
    await removeFolder('one');
    await removeFolder('one');
    await removeFile('one/logo');
    expect(await hasFile('one/logo')).toBe(false);
    expect(await hasFile('one-more/logo')).toBe(true);
  });
});

describe('pictures', () => {
  test('backing out of the library gives none', async () => {
    expect(await pickPictures()).toEqual([]);
  });

  test('a JPEG has its proper type, and the limit holds', async () => {
    device.library = Array(3).fill({...examplePicture, type: 'image/jpeg'});
    const picked = await pickPictures({limit: 2});
    expect(picked.map(({mimeType}) => mimeType)).toEqual([
      'image/jpeg',
      'image/jpeg',
    ]);
  });

  test('a file that is no picture is named', async () => {
    device.library = [{...examplePicture, fileName: 'notes.png', width: -1}];
    await expect(pickPictures()).rejects.toThrow('notes.png');
  });

  test('the camera asks first, and scales a shot by its true size', async () => {
    expect(await askForCamera()).toBe(true);
    const camera = createRef();
    render(<CameraView ref={camera} maxSide={800} />);
    await act(async () => {});
    expect(await camera.current.capture()).toMatchObject({
      width: 600,
      height: 800,
      mimeType: 'image/jpeg',
    });
    device.allowed.camera = false;
    expect(await askForCamera()).toBe(false);
  });

  test('a shot that the camera never answers is given up', async () => {
    device.hasCameraStarted = false;
    const camera = createRef();
    render(<CameraView ref={camera} />);
    await act(async () => {});
    const onFailure = jest.fn();
    jest.useFakeTimers();
    camera.current.capture().catch(onFailure);
    await jest.advanceTimersByTimeAsync(10000);
    jest.useRealTimers();
    expect(onFailure).toHaveBeenCalled();
  });
});

describe('PDFs and sharing', () => {
  test('two PDFs asked for at once are both made, and shared with the message copied', async () => {
    const files = await Promise.all(
      ['Q-0001', 'Q-0002'].map(number =>
        makePdf({html: `<p>${number}</p>`, fileName: `${number}.pdf`}),
      ),
    );
    for (const file of files) {
      expect(await share({file, message: 'Your quote'})).toEqual({
        shared: true,
        isUnsure: false,
      });
    }
    expect(device.shares).toMatchObject([
      {fileName: 'Q-0001.pdf', text: 'Q-0001', message: 'Your quote'},
      {fileName: 'Q-0002.pdf', text: 'Q-0002'},
    ]);
    expect(device.clipboard).toBe('Your quote');
  });

  test('a failed PDF holds up no other', async () => {
    await expect(makePdf({html: '', fileName: 'Empty'})).rejects.toThrow();
    await expect(makePdf({html: 'x', fileName: 'Next'})).resolves.toMatchObject(
      {name: 'Next.pdf'},
    );
  });

  test.each([
    ['../Flat 2/3 #4 100%?', 'Flat 2 3 4 100.pdf'],
    ['Q-0001 Siân O’Example', 'Q-0001 Siân O’Example.pdf'],
    ['...', 'Document.pdf'],
    ['é'.repeat(300), `${'é'.repeat(60)}.pdf`],
  ])('a name stays a name (%#)', async (fileName, shared) => {
    await share({file: await makePdf({html: 'x', fileName})});
    expect(device.shares[0].fileName).toBe(shared);
  });

  test('a cancelled share sheet is no error', async () => {
    device.cancelsShares = true;
    expect(await share({message: 'Hello'})).toEqual({
      shared: false,
      isUnsure: Platform.OS === 'android',
    });
  });

  test('a share to an app that gives no answer is never taken for a cancel', async () => {
    device.chosenAppAnswers = false;
    expect(await share({message: 'Hello'})).toEqual({
      shared: Platform.OS === 'ios',
      isUnsure: Platform.OS === 'android',
    });
  });

  test('the share sheet has gone by the time that the sheet beneath it may close', async () => {
    await share({message: 'Hello'});
    expect(isShareSheetUp()).toBe(false);
  });

  test('a preview runs no scripts', () => {
    render(<HtmlView html="<p>Quote</p>" />);
    expect(screen.getByLabelText('Document').props.javaScriptEnabled).toBe(
      false,
    );
  });
});

test('a day picked just after midnight stays that day', async () => {
  const onChange = jest.fn();
  device.day = new Date(2026, 6, 1, 0, 30);
  render(
    <DayPicker
      value="2026-06-15"
      onChange={onChange}
      accessibilityLabel="Due"
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Due'}));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: {timestamp: device.day.getTime()},
    });
  }
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2026-07-01'));
});

test('location gives a fix, and tells a refusal from a failure', async () => {
  expect(await currentPosition()).toEqual({lat: 53.8008, lng: -1.5491});
  device.position = null;
  await expect(currentPosition()).rejects.toThrow('could not be found');
  device.allowed.location = false;
  await expect(currentPosition()).rejects.toMatchObject({denied: true});
});

test('the connection is reported at once and on each change, until it is stopped', async () => {
  const seen = [];
  const stop = onConnectionChange(isConnected => seen.push(isConnected));
  await waitFor(() => expect(seen).toContain(true));
  changeConnection(false);
  stop();
  changeConnection(true);
  expect(seen.at(-1)).toBe(false);
});
