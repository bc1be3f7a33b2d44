// Adds a measured area at a rate per m². The line follows the area from then on.
import {useNavigation} from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import {
  ActionButton,
  EmptyList,
  Field,
  Notice,
  Sheet,
  useFields,
  useFieldValues,
} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {areaLineFields, zoneOption} from '~config/lineFields';
import {jobZonesOf, needsCharged, zoneLine} from '~core/pricing';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {LineTotal} from './LineTotal';

const isByArea = product => product.unit === 'm2';

export const AreaLineSheet = ({type, id, jobId, editor, currency, onClose}) => {
  const navigation = useNavigation();
  const zones = jobZonesOf(useJobRecords(jobId));
  const options = zones.map(zoneOption);
  const chargedIn = ({areaId, id: zoneId}) =>
    needsCharged(editor.entries, {areaId, zoneId}).map(need => need.product);
  const first = zones.find(each => chargedIn(each).length === 0) ?? zones[0];
  const form = useFields(areaLineFields, {values: {place: first?.key}});
  const {place, product} = useFieldValues(form).values;
  const zone = zones.find(({key}) => key === place);
  const line = zone && product && zoneLine(product, zone);
  const charged = zone ? chargedIn(zone) : [];
  const same = charged.find(each => each.id === product?.id);
  const already = same ?? charged.find(each => each.kind === 'labour');

  const leaveFor = (route, params) => () => {
    onClose();
    navigation.navigate(route, {jobId, ...params});
  };
  const add = form.submit(async () => (await editor.add(line)) && onClose());

  return (
    <Sheet
      title="Area × rate"
      onClose={onClose}
      footer={
        zone && (
          <ActionButton
            label={same ? 'Add it again' : 'Add line'}
            onPress={add}
          />
        )
      }>
      {zones.length > 0 ? (
        <>
          <Field form={form} name="place" options={options} />
          <Field
            form={form}
            name="product"
            as={ProductField}
            accepts={isByArea}
            adds="labour"
          />
          {already && (
            <Notice
              tone={same ? 'warning' : 'info'}
              text={`${zone.label} is already charged for ${already.name}.`}
            />
          )}
          <LineTotal {...{line, currency}} />
          {type === 'quote' && zone && (
            <ActionButton
              kind="quiet"
              label="Price it with tiles, adhesive and grout"
              onPress={leaveFor('PriceArea', {
                areaId: zone.areaId,
                zoneId: zone.id,
                quoteId: id,
              })}
            />
          )}
        </>
      ) : (
        <EmptyList
          icon={Ruler}
          title="Nothing measured yet"
          text="Sketch a floor or wall, and its m² comes here."
          action={{label: 'Sketch an area', onPress: leaveFor('AreaSketch')}}
        />
      )}
    </Sheet>
  );
};
