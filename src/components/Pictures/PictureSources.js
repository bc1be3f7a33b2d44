// The Library and Camera buttons, with the prompt for a camera that is not allowed.
// `viewfinder(close)` gives the sheet to show while the camera is open.
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import {ActionButton, Notice, Row} from '~components/Common';
import {askForCamera} from '~native/CameraView';
import {openDeviceSettings} from '~native/deviceSettings';

export const PictureSources = ({noun, onLibrary, viewfinder}) => {
  const [camera, setCamera] = useState('closed');
  const close = () => setCamera('closed');
  return (
    <>
      <Row gap="sm" wrap>
        <ActionButton
          kind="second"
          compact
          grow
          icon={ImageIcon}
          label="Library"
          aria-label={`Choose ${noun} from library`}
          onPress={() => {
            close();
            return onLibrary();
          }}
        />
        <ActionButton
          kind="second"
          compact
          grow
          icon={Camera}
          label="Camera"
          aria-label={`Take ${noun} with camera`}
          onPress={async () =>
            setCamera((await askForCamera()) ? 'open' : 'denied')
          }
        />
      </Row>
      {camera === 'denied' && (
        <Notice
          tone="warning"
          title="The camera is not allowed"
          text="Allow it in this device’s settings, or choose a picture from the library."
          actions={[
            openDeviceSettings && {
              label: 'Open settings',
              onPress: openDeviceSettings,
            },
          ]}
        />
      )}
      {camera === 'open' && viewfinder(close)}
    </>
  );
};
