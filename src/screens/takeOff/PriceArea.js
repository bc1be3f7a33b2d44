// Price this area: the tile, materials and labour for one zone, with the total live.
import {
  ActionButton,
  AfterFirstFrame,
  Column,
  Columns,
  MissingRecord,
  Notice,
  Row,
  ScreenFrame,
  ThemedText,
} from '~components/Common';
import {StarterOffer} from '~components/Materials/StarterOffer';
import {
  SameAsLastTime,
  TypedLinesGoing,
} from '~components/TakeOff/ChoiceNotices';
import {Combinations, SaveCombination} from '~components/TakeOff/Combinations';
import {SuppliesSection} from '~components/TakeOff/SuppliesSection';
import {TakeOffRows} from '~components/TakeOff/TakeOffRows';
import {TileSection} from '~components/TakeOff/TileSection';
import {WorkSection} from '~components/TakeOff/WorkSection';
import {formatArea, formatMoney} from '~core/money';
import {zoneAt} from '~core/pricing';
import {useTakeOff} from '~hooks/pricing/useTakeOff';
import {useBusiness, useJobRecords} from '~hooks/records/useRecordIndex';

const PriceZone = ({zone, jobId, quoteId}) => {
  const {currency, vatRate} = useBusiness();
  const {
    form,
    typed,
    priced,
    lastPriced,
    spare,
    revises,
    isQuoted,
    isCarried,
    gone,
    typedOver,
    ...actions
  } = useTakeOff({zone, jobId, quoteId});

  return (
    <ScreenFrame
      wide
      title="Price this area"
      subtitle={`${zone.label} · ${formatArea(zone.areaM2)}`}
      footer={
        <>
          {spare?.isShort && (
            <ThemedText variant="small" tone="warning">
              Too few spare tiles: see under the drawing.
            </ThemedText>
          )}
          <Row spread wrap gap="xs" role="status">
            <ThemedText tone="muted">
              {vatRate > 0 ? 'Quote before VAT' : 'Quote total'}
            </ThemedText>
            <ThemedText variant="title">
              {priced?.subtotal == null
                ? '–'
                : formatMoney(priced.subtotal, currency)}
            </ThemedText>
          </Row>
          <ActionButton
            label={isQuoted ? 'Update quote' : 'Add to quote'}
            onPress={actions.save}
          />
        </>
      }>
      {revises && (
        <Notice
          text={`${revises} has been sent, so this starts a revision of it.`}
        />
      )}
      <StarterOffer />
      <Combinations onApply={actions.apply} />
      <SameAsLastTime {...{isCarried, gone}} onClear={actions.startBlank} />
      <TypedLinesGoing lines={typedOver} currency={currency} />
      <Columns>
        <Column>
          <TileSection
            choices={lastPriced?.fields}
            {...{form, typed, zone, spare, isCarried}}
          />
        </Column>
        <Column>
          <AfterFirstFrame>
            <WorkSection {...{form, typed, zone, currency}} />
            <SuppliesSection {...{form, typed, zone}} />
            {priced?.rows?.length > 0 && (
              <>
                <TakeOffRows {...{priced, currency}} />
                <SaveCombination choices={priced.fields} />
              </>
            )}
            {isQuoted && (
              <ActionButton
                kind="danger"
                label="Take off this quote"
                onPress={actions.drop}
              />
            )}
          </AfterFirstFrame>
        </Column>
      </Columns>
    </ScreenFrame>
  );
};

export const PriceArea = ({route: {params}}) => {
  const {jobId, quoteId, areaId, zoneId = 'main'} = params;
  const jobRecords = useJobRecords(jobId);
  const zone = jobRecords && zoneAt(jobRecords, {areaId, zoneId});
  return zone ? (
    <PriceZone key={zone.key} {...{zone, jobId, quoteId}} />
  ) : (
    <MissingRecord what="area" />
  );
};
