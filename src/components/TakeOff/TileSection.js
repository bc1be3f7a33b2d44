// The tile, how it is laid, and whether the order leaves enough spare.
import {useState} from 'react';
import {
  AfterFirstFrame,
  Card,
  Field,
  Notice,
  Section,
} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {ProductField} from '~components/Materials/ProductField';
import {SetOutPreview} from '~components/SetOut';
import {formatCount, formatUnit} from '~core/money';
import {hasOwnWaste, tilingOf} from '~core/pricing';
import {packOf, patternWasteOf} from '~core/tiling';
import {OwnTileSheet} from './OwnTileSheet';

const isTile = product => product.kind === 'tile';

const isSameTile = (one, other) =>
  ['id', 'tileWidthMm', 'tileHeightMm'].every(
    name => one[name] === other[name],
  );

export const TileSection = ({form, typed, zone, choices, spare, isCarried}) => {
  const [isTyping, setTyping] = useState(false);

  const layAs = pattern => {
    const isWasteTyped = hasOwnWaste({
      ...typed,
      wastePercent: Number(typed.wastePercent),
      tiling: typed,
    });
    const wastePercent = patternWasteOf(pattern);
    form.fill({pattern, isWasteTyped, ...(!isWasteTyped && {wastePercent})});
  };
  const packUnit = typed.tile && packOf(typed.tile).unit;

  const chooseTile = tile => {
    if (tile && typed.tile && isSameTile(tile, typed.tile)) {
      return;
    }
    // These applied to the previous tile, so reset them. Reset a pattern carried
    // over from last time too.
    form.fill({setOut: null, spareBoxes: null, customerSupplies: false});
    if (
      isCarried &&
      !form.typedChanges().some(([name]) => name === 'pattern')
    ) {
      layAs('straight');
    }
  };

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
          onChange={chooseTile}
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
      <AfterFirstFrame>
        {typed.tile && choices?.tile && (
          <SetOutPreview
            zone={zone}
            tiling={tilingOf(choices)}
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
                    spareBoxes: choices.spareBoxes + spare.extraBoxes,
                  }),
              },
            ]}
          />
        )}
      </AfterFirstFrame>
      {isTyping && (
        <OwnTileSheet
          tile={typed.tile}
          onClose={() => setTyping(false)}
          onSave={own => {
            chooseTile(own.tile);
            form.fill(own);
          }}
        />
      )}
    </Section>
  );
};
