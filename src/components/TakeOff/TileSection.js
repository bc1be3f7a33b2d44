// The tile, how it is laid, and whether the order leaves enough spare.
import {useState} from 'react';
import {Card, Field, Notice, OutOfSight, Section} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {ProductField} from '~components/Materials/ProductField';
import {SetOutPreview} from '~components/SetOut';
import {formatCount, formatUnit, packOf, wasteAfter} from '~core';
import {OwnTileSheet} from './OwnTileSheet';

const isTile = product => product.kind === 'tile';

export const TileSection = ({form, typed, zone, takeOff, spare}) => {
  const [isTyping, setTyping] = useState(false);

  const layAs = pattern => {
    const wastePercent = wasteAfter(
      Number(typed.wastePercent),
      typed.pattern,
      pattern,
    );
    form.fill({pattern, ...(wastePercent && {wastePercent})});
  };
  const packUnit = typed.tile && packOf(typed.tile).unit;
  const startAfresh = () => form.fill({setOut: null, spareBoxes: null});

  return (
    <Section title="Tiles">
      <Card>
        <Field
          form={form}
          name="tile"
          as={ProductField}
          accepts={isTile}
          adds="tile"
          none="No tile"
          placeholder="Choose a tile"
          extra={{
            label: 'Another tile',
            subtitle: 'Type its size, just for this job',
            onPress: () => setTyping(true),
          }}
          onChange={startAfresh}
        />
        <Field form={form} name="pattern" onChange={layAs} />
        <FieldPairs
          form={form}
          names={typed.tile ? ['jointMm', 'wastePercent'] : []}
        />
        {packUnit && (
          <Field
            form={form}
            name="spareBoxes"
            label={`Spare ${formatUnit(packUnit, 2)}`}
          />
        )}
        <Field form={form} name="customerSupplies" />
      </Card>
      <OutOfSight>
        {typed.tile && takeOff?.tiling && (
          <SetOutPreview
            zone={zone}
            tiling={takeOff.tiling}
            onChange={({pattern, setOut}) => {
              layAs(pattern);
              form.fill({setOut});
            }}
          />
        )}
        {spare?.isShort && (
          <Notice
            tone="warning"
            title="Too few spare tiles"
            text={
              spare.isFixed
                ? `${spare.message} That is your own quantity, so raise it on the quote.`
                : spare.message
            }
            actions={[
              !spare.isFixed && {
                label: `Add ${formatCount(spare.extraBoxes, packUnit)}`,
                onPress: () =>
                  form.fill({
                    spareBoxes: takeOff.spareBoxes + spare.extraBoxes,
                  }),
              },
            ]}
          />
        )}
      </OutOfSight>
      {isTyping && (
        <OwnTileSheet
          tile={typed.tile}
          onClose={() => setTyping(false)}
          onSave={choices => {
            form.fill(choices);
            startAfresh();
          }}
        />
      )}
    </Section>
  );
};
