// What has been measured but is not on the quote yet, each a tap from being priced.
import {useNavigation} from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-2x2';
import {Card, ListRow} from '~components/Common';
import {formatArea} from '~core';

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
      {zones.map(zone => (
        <ListRow
          key={zone.key}
          icon={Grid}

          title={`Price ${zone.label}`}
          subtitle={`${formatArea(zone.areaM2)}, not on this quote`}
          onPress={() => price(zone)}
        />
      ))}
    </Card>
  ) : null;
};
