// What has been measured but is not on the quote yet, each a tap from being priced.
import {useNavigation} from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-2x2';
import {Card, ListRow} from '~components/Common';
import {formatArea} from '~core/money';
import {measureText} from '~core/tiling';

const wordsFor = ({zone, missing, lengths}) => {
  if (lengths) {
    return {
      title: `Edges not priced in ${zone.label}`,
      subtitle: lengths.map(each => measureText(zone, each)).join('; '),
    };
  }
  return missing
    ? {
        title: `${zone.label} is part priced`,
        subtitle: `Left out: ${missing.map(({name}) => name).join(', ')}`,
      }
    : {
        title: `Price ${zone.label}`,
        subtitle: `${formatArea(zone.areaM2)}, not on this quote`,
      };
};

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
      {zones.map(gap => {
        const words = wordsFor(gap);
        return (
          <ListRow
            key={`${gap.zone.key} ${words.title}`}
            icon={Grid}
            {...words}
            onPress={() => price(gap.zone)}
          />
        );
      })}
    </Card>
  ) : null;
};
