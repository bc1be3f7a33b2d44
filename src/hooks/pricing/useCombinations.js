// The business's saved combinations of tile, materials and labour.
import {choicesOf, reusableChoicesOf} from '~core/pricing';
import {useEdits} from '~hooks/records/useEdits';
import {useRecords} from '~hooks/records/useRecordIndex';
import {notify} from '~utils/notify';

export const useCombinations = () => {
  const combinations = useRecords('combination');
  const edits = useEdits();
  const put = (name, choices, id) =>
    edits.add('combination', {name, ...choices}, id);

  return {
    combinations,

    save: async (name, choices) => {
      const namesake = combinations.find(
        each => each.name.toLowerCase() === name.toLowerCase(),
      );
      const id = await put(name, reusableChoicesOf(choices), namesake?.id);
      if (id) {
        notify(`${name} ${namesake ? 'updated' : 'saved'}`, {
          tone: 'success',
          action: namesake && {
            label: 'Undo',
            onPress: () => put(namesake.name, choicesOf(namesake), id),
          },
        });
      }
      return id;
    },

    remove: async combination => {
      const {id, name} = combination;
      if (await edits.remove('combination', id)) {
        notify(`${name} deleted`, {
          action: {
            label: 'Undo',
            onPress: () => put(name, choicesOf(combination), id),
          },
        });
      }
    },
  };
};
