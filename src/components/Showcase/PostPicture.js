// The square picture that is posted. It looks the same in either theme and at any size of text.
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {ThemedText, usePalette} from '~components/Common';
import {SHOWCASE_LAYOUTS} from '~core/marketing';
import {usePhotoUri} from '~hooks/photos/usePictures';
import {radius, space} from '~theme';

const Place = ({name, photo, isNamed, onLoad, onPress}) => {
  const palette = usePalette();
  const uri = usePhotoUri(photo, 'full');
  return (
    <Pressable
      role="button"
      aria-label={`${name}: choose its photo`}
      onPress={onPress}
      style={[styles.place, {backgroundColor: palette.outline}]}>
      {uri ? (
        <Image
          key={uri}
          source={{uri}}
          // Android would otherwise capture it while it is still fading in.
          fadeDuration={0}
          onLoad={() => onLoad(photo.id)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isNamed && (
        <View style={[styles.tag, {backgroundColor: palette.paper}]}>
          <ThemedText variant="tiny" tone="black" maxFontSizeMultiplier={1}>
            {name}
          </ThemedText>
        </View>
      )}
    </Pressable>
  );
};

export const PostPicture = ({
  ref,
  layout,
  filled,
  businessName,
  onLoad,
  onPlace,
}) => (
  <View
    ref={ref}
    collapsable={false}
    style={[styles.post, {backgroundColor: usePalette().paper}]}>
    {SHOWCASE_LAYOUTS[layout].map(row => (
      <View key={row[0]} style={styles.row}>
        {row.map(name => (
          <Place
            key={name}
            name={name}
            photo={filled[name]}
            isNamed={layout === 'beforeAfter'}
            onLoad={id => onLoad(name, id)}
            onPress={() => onPlace(name)}
          />
        ))}
      </View>
    ))}
    <ThemedText
      variant="strong"
      tone="black"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1}
      style={styles.name}>
      {businessName}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  post: {aspectRatio: 1, padding: space.xs, gap: space.xs},
  row: {flex: 1, flexDirection: 'row', gap: space.xs},
  place: {flex: 1},
  tag: {
    position: 'absolute',
    left: space.sm,
    top: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  name: {padding: space.xs},
});
