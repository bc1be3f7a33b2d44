// Changes to Materials & Rates. Deleting only archives an item, since existing
// lines still refer to it.
import {starterListEdits} from '~core/pricing';
import {baseOf} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

export const usePriceList = () => {
  const {add, change, commit} = useEdits();
  return {
    /** `record` is as it was when its form opened. Gives its id, or nothing if it was not saved. */
    save: async (type, record, fields) =>
      record
        ? (await commit([
            {
              type,
              recordId: record.id,
              fields: {...fields, isExample: false},
              base: baseOf(record),
            },
          ])) && record.id
        : add(type, fields),

    remove: async (type, {id, name}) => {
      if (await change(type, id, {archived: true})) {
        const onPress = () => change(type, id, {archived: false});
        notify(`${name} deleted`, {action: {label: 'Undo', onPress}});
      }
    },

    addExamples: () => commit(starterListEdits(newId)),
  };
};
