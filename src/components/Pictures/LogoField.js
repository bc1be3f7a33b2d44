// The business's logo, from the camera or the library. `value` is its key, or null.
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  ActionButton,
  FieldFrame,
  IconButton,
  Row,
  usePalette,
} from '~components/Common';
import {usePictures, usePictureUri} from '~hooks/usePictures';
import {pickPictures} from '~native/picker';
import {radius, space} from '~theme';
import {CameraSheet} from './CameraSheet';
import {PictureSources} from './PictureSources';

// Sharp in print at the size of a letterhead, and light in every PDF.
const MAX_SIDE = 1000;

export const LogoField = ({label = 'Logo', value, onChange, ...frame}) => {
  const palette = usePalette();
  const {addLogo} = usePictures();
  const uri = usePictureUri(value);
  const [removed, setRemoved] = useState(null);
  const [problem, setProblem] = useState(null);

  const take = async getPicture => {
    setProblem(null);
    try {
      const picture = await getPicture();
      const key = picture && (await addLogo(picture));
      if (key) {
        onChange(key);
      }
    } catch (error) {
      setProblem(error.message);
    }
  };
  const choose = () =>
    take(async () => (await pickPictures({maxSide: MAX_SIDE}))[0]);
  const viewfinder = close => (
    <CameraSheet
      title="Photograph your logo"
      maxSide={MAX_SIDE}
      onPicture={picture => {
        close();
        return take(() => picture);
      }}
      onClose={close}
    />
  );
  const remove = () => {
    onChange(null);
    setRemoved(value);
  };

  return (
    <FieldFrame label={label} {...frame} problem={problem ?? frame.problem}>
      {value ? (
        <Row gap="xs">
          <View
            style={[
              styles.paper,
              {backgroundColor: palette.paper, borderColor: palette.border},
            ]}>
            {uri ? (
              <Image
                source={{uri}}
                alt="Your logo"
                aria-label="Your logo"
                resizeMode="contain"
                style={styles.logo}
              />
            ) : null}
          </View>
          <IconButton
            kind="danger"
            icon={Trash}
            label="Remove logo"
            onPress={remove}
          />
        </Row>
      ) : null}
      <PictureSources noun="logo" onLibrary={choose} viewfinder={viewfinder} />
      {removed && !value ? (
        <ActionButton
          kind="quiet"
          label="Put the logo back"
          onPress={() => onChange(removed)}
        />
      ) : null}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    height: 104,
    marginBottom: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  logo: {flex: 1},
});
