// Keeps the message's total true while the sheet is open, since another phone can change the draft.
import {useEffect, useMemo, useState} from 'react';
import {Notice} from '~components/Common';
import {isSent, recordIn} from '~core/records';
import {messageFor, withFiguresOf} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

export const DraftNews = ({flow: {type, id, sheet, updateSheet}, form}) => {
  const recordIndex = useRecordIndex();
  const today = useToday();
  const [firstTotal] = useState(sheet.total);
  const {hookForm} = form;
  const latest = useMemo(() => {
    const record = recordIn(recordIndex, type, id);
    return (
      record && !isSent(record) && messageFor(recordIndex, type, id, today)
    );
  }, [recordIndex, type, id, today]);

  useEffect(() => {
    if (latest && latest.message !== sheet.message) {
      const typed = hookForm.getValues('message');
      hookForm.setValue(
        'message',
        typed === sheet.message
          ? latest.message
          : withFiguresOf(latest, {...sheet, message: typed}),
      );
      updateSheet(latest);
    }
  }, [latest, sheet, hookForm, updateSheet]);

  return (
    sheet.total !== firstTotal && (
      <Notice
        tone="warning"
        title="Changed on another phone"
        text={`The total is now ${sheet.total}, and not ${firstTotal}.`}
      />
    )
  );
};
