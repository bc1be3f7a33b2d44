// One area of a job: its thumbnail, and each zone with its m² and a Price button.
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  IconButton,
  ListRow,
  MenuSheet,
  Row,
  ThemedText,
  useIsLargeText,
} from '~components/Common';
import {lengthsText, PlanThumbnail} from '~components/Sketch';
import {zonesOf} from '~core/geometry';
import {unmeasuredOf} from '~core/geometry/editor';
import {formatArea} from '~core/money';
import {isZonePriced} from '~core/pricing';
import {useAreaActions} from '~hooks/sketch/useAreaActions';
import {space} from '~theme';

const THUMBNAIL = 64;

const subtitleOf = (area, hasUnsavedWork) => {
  if (hasUnsavedWork) {
    return 'Has changes that are not saved yet';
  }
  if (unmeasuredOf(area).length) {
    return 'Some lengths are only drawn';
  }
  return area.room === area.name ? null : area.room;
};

const ZoneLine = ({zone, lengths, label, isPriced, onPress}) => (
  <Row wrap spread style={styles.zone}>
    <View style={[styles.zoneName, useIsLargeText() && styles.alone]}>
      <ThemedText numberOfLines={2}>
        {zone.count > 1 ? `${zone.name} × ${zone.count}` : zone.name}
      </ThemedText>
      {lengths ? (
        <ThemedText variant="small" tone="muted">
          {lengths}
        </ThemedText>
      ) : null}
    </View>
    <ThemedText variant="strong">{formatArea(zone.areaM2)}</ThemedText>
    <ActionButton
      kind={isPriced ? 'quiet' : 'second'}
      compact
      label={isPriced ? 'Priced' : 'Price'}
      aria-label={`${isPriced ? 'Priced:' : 'Price'} ${label}`}
      onPress={onPress}
      style={styles.price}
    />
  </Row>
);

export const AreaCard = ({area, jobRecords}) => {
  const {hasUnsavedWork, open, price, duplicate, deleteArea} =
    useAreaActions(area);
  const [showsMenu, setShowsMenu] = useState(false);
  const isLarge = useIsLargeText();
  const name = area.name || 'Area';
  const zones = zonesOf(area).filter(zone => zone.faces.length);
  return (
    <>
      <Card rows>
        <ListRow
          leading={!isLarge && <PlanThumbnail area={area} width={THUMBNAIL} />}
          title={name}
          subtitle={subtitleOf(area, hasUnsavedWork)}
          onPress={open}
          actions={
            <IconButton
              icon={Ellipsis}
              label={`Options for ${name}`}
              onPress={() => setShowsMenu(true)}
            />
          }
        />
        {zones.map(zone => (
          <ZoneLine
            key={zone.id}
            zone={zone}
            lengths={lengthsText([zone])}
            label={zones.length > 1 ? `${name}: ${zone.name}` : name}
            isPriced={isZonePriced(jobRecords, {
              areaId: area.id,
              zoneId: zone.id,
            })}
            onPress={() => price(zone.id)}
          />
        ))}
      </Card>
      <MenuSheet
        visible={showsMenu}
        title={name}
        onClose={() => setShowsMenu(false)}
        items={[
          {icon: PencilRuler, label: 'Open the sketch', onPress: open},
          {icon: Copy, label: 'Duplicate', onPress: duplicate},
          {
            icon: Trash,
            label: 'Delete area',
            danger: true,
            onPress: deleteArea,
          },
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  zone: {padding: space.sm, paddingLeft: space.lg},
  zoneName: {flex: 1},
  alone: {minWidth: '100%'},
  price: {minWidth: 76},
});
