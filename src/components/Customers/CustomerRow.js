// A customer in a list: their initials, their name and where to find them.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ListRow,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {paintOf, radius} from '~theme';
import {formatPhone, oneLine} from '~utils/contact';

const TITLES = /^((mr|mrs|ms|miss|mx|dr|rev|prof|and|&)\.?\s+)+(?=\S)/i;

const initialsOf = name => {
  const letters = name
    .replace(TITLES, '')
    .split(/\s+/)
    .map(word => [...word][0]);
  const last = letters.length > 1 ? letters.at(-1) : '';
  return `${letters[0]}${last}`.toUpperCase();
};

const Initials = ({name}) => (
  <View aria-hidden style={[styles.disc, paintOf(usePalette()).fill.infoTint]}>
    <ThemedText variant="label" tone="info">
      {initialsOf(name)}
    </ThemedText>
  </View>
);

export const CustomerRow = memo(
  ({customer, marksArchived, onChoose, ...rest}) => {
    const {name, address, phone, email, deleted} = customer;
    const details = [
      marksArchived && deleted && 'Archived',
      oneLine(address) || (phone ? formatPhone(phone) : email),
    ];
    const isLarge = useIsLargeText();
    return (
      <ListRow
        leading={!isLarge && <Initials name={name} />}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        chevron={false}
        onPress={onChoose && (() => onChoose(customer))}
        {...rest}
      />
    );
  },
);

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
