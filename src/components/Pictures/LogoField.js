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
import {brandPalette} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {usePictures, usePictureUri} from '~hooks/usePictures';
import {pickPictures} from '~native/picker';
import {radius, space} from '~theme';
import {CameraSheet} from './CameraSheet';
import {PictureSources} from './PictureSources';

// Sharp in print at the size of a letterhead, and light in every PDF.
const MAX_SIDE = 1000;

// A document sets the logo on paper or on the brand colour. Any logo shows on one of the two.
const OnGround = ({uri, label, ground}) => (
  <View
    style={[
      styles.ground,
      {backgroundColor: ground, borderColor: usePalette().border},
    ]}>
    {uri ? (
      <Image
        source={{uri}}
        alt={label}
        aria-label={label}
        resizeMode="contain"
        style={styles.logo}
      />
    ) : null}
  </View>
);

export const LogoField = ({label = 'Logo', value, onChange, ...frame}) => {
  const palette = usePalette();
  const {brandColour} = useBusiness();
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
          <OnGround uri={uri} label="Your logo" ground={palette.paper} />
          <OnGround
            uri={uri}
            label="Your logo on your colour"
            ground={brandPalette(brandColour).accent}
          />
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
  ground: {
    flex: 1,
    height: 104,
    marginBottom: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  logo: {flex: 1},
});
