// What has been measured but is not on the quote yet, each a tap from being priced.
import {useNavigation} from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-2x2';
import {Card, ListRow} from '~components/Common';
import {formatArea} from '~core/money';

export const UnpricedZones = ({zones, quote}) => {
  const navigation = useNavigation();
  const price = ({areaId, id: zoneId}) =>
    navigation.navigate('PriceArea', {
      jobId: quote.jobId,
      quoteId: quote.id,
      areaId,
      zoneId,
    });
  return zones.length > 0 ? (
    <Card rows>
      {zones.map(({zone, missing}) => (
        <ListRow
          key={zone.key}
          icon={Grid}
          title={
            missing ? `${zone.label} is part priced` : `Price ${zone.label}`
          }
          subtitle={
            missing
              ? `Left out: ${missing.map(({name}) => name).join(', ')}`
              : `${formatArea(zone.areaM2)}, not on this quote`
          }
          onPress={() => price(zone)}
        />
      ))}
    </Card>
  ) : null;
};
