// A bare page that hands the browser's device services to a test.
import {createElement, createRef} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import * as camera from '~native/CameraView';
import * as dayPicker from '~native/DayPicker';
import * as files from '~native/files';
import * as location from '~native/location';
import * as pdf from '~native/pdf';
import * as picker from '~native/picker';
import * as share from '~native/share';
import * as snapshot from '~native/snapshot';

const root = createRoot(document.getElementById('root'));

const mount = (component, props) => {
  const ref = createRef();
  flushSync(() =>
    root.render(component && createElement(component, {...props, ref})),
  );
  return ref;
};

const bytesOf = async blob => [...new Uint8Array(await blob.arrayBuffer())];

Object.assign(window, {
  twins: {
    ...camera,
    ...dayPicker,
    ...files,
    ...location,
    ...pdf,
    ...picker,
    ...share,
    ...snapshot,
    mount,
    bytesOf,
  },
});
