// What the material and labour rate forms share: saving, deleting, and the notice
// on an example item.
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {ActionButton, Notice, Sheet} from '~components/Common';
import {usePriceList} from '~hooks/pricing/usePriceList';

export const ListedSheet = ({
  type,
  noun,
  record,
  form,
  onSaved,
  onClose,
  children,
}) => {
  const list = usePriceList();
  const [opened] = useState(record);
  const save = form.submit(async (values, changed) => {
    // Changing the kind adds fields that the user never touched, so then save every field.
    const isWhole = !record || 'kind' in changed;
    const id = await list.save(type, opened, isWhole ? values : changed);
    if (id) {
      onClose();
      onSaved?.({cost: null, minimumCharge: null, ...values, id});
    }
  });
  const remove = async () => {
    onClose();
    await list.remove(type, record);
  };
  return (
    <Sheet
      title={`${record ? 'Edit' : 'New'} ${noun}`}
      subtitle={record && 'Lines already on a quote keep their price.'}
      form={form}
      onClose={onClose}
      footer={<ActionButton label={`Save ${noun}`} onPress={save} />}>
      {record?.isExample && (
        <Notice text="This is an example. Put in your own figures and save it." />
      )}
      {children}
      {record && (
        <ActionButton
          kind="danger"
          compact
          icon={Trash}
          label={`Delete ${noun}`}
          onPress={remove}
        />
      )}
    </Sheet>
  );
};
