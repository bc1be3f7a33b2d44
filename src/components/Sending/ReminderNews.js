// Keeps an open reminder true, since a payment or a credit note can arrive from another phone.
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Notice} from '~components/Common';
import {reminderFor} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {notify} from '~utils/notify';

export const ReminderNews = ({flow: {type, id, sheet, closeSheet}, form}) => {
  const latest = reminderFor(useRecordIndex(), type, id, useToday())?.message;
  const typed = useWatch({control: form.control, name: 'message'});
  const [written, setWritten] = useState(sheet.message);
  const rewrite = () => {
    setWritten(latest);
    form.reset({message: latest});
  };
  useEffect(() => {
    if (!latest) {
      notify(`There is nothing to chase on ${sheet.number} now.`);
      closeSheet();
    } else if (latest !== written && typed === written) {
      rewrite();
    }
  });
  return (
    Boolean(latest) &&
    latest !== written && (
      <Notice
        tone="warning"
        title="This message is out of date"
        text="Its figures have changed since you began to edit it."
        actions={[{label: 'Write it again', onPress: rewrite}]}
      />
    )
  );
};
