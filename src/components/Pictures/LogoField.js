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
import {brandPalette} from '~core/documents';
import {usePictures, usePictureUri} from '~hooks/photos/usePictures';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {pickPictures} from '~native/picker';
import {radius, space} from '~theme';
import {CameraSheet} from './CameraSheet';
import {PictureSources} from './PictureSources';

// In pixels. Enough to print sharply in a letterhead, without making every PDF large.
const MAX_SIDE = 1000;

// Previews the logo on one background. A document puts it on either the paper or the brand colour.
const LogoPreview = ({uri, label, background}) => (
  <View
    style={[
      styles.background,
      {backgroundColor: background, borderColor: usePalette().border},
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
          <LogoPreview uri={uri} label="Your logo" background={palette.paper} />
          <LogoPreview
            uri={uri}
            label="Your logo on your colour"
            background={brandPalette(brandColour).accent}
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
  background: {
    flex: 1,
    height: 104,
    marginBottom: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  logo: {flex: 1},
});
