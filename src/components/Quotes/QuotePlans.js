// Which of the job's areas a draft quote prints, and in what unit.
import {Card, LiveField, Section, Stack, SwitchRow} from '~components/Common';
import {preferenceFields} from '~config/preferenceFields';
import {planChoicesOf} from '~core/quotes';
import {useEdits} from '~hooks/records/useEdits';

export const QuotePlans = ({jobRecords, quote, lines}) => {
  const {change} = useEdits();
  const choices = planChoicesOf(jobRecords, {...quote, lines});
  const save = fields => change('quote', quote.id, fields);
  return (
    choices.length > 0 && (
      <Section title="Plans on the quote">
        <Card>
          <Stack gap="lg">
            {choices.map(({area, isShown}) => (
              <SwitchRow
                key={area.id}
                label={`Plan of ${area.name || 'the area'}`}
                value={isShown}
                onChange={shows =>
                  save({showsPlan: {...quote.showsPlan, [area.id]: shows}})
                }
              />
            ))}
            <LiveField
              field={preferenceFields.lengthUnit}
              value={quote.lengthUnit}
              onValue={lengthUnit => save({lengthUnit})}
            />
          </Stack>
        </Card>
      </Section>
    )
  );
};
