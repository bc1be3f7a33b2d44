// What can be done with a saved area from its job.
import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '~components/Common';
import {MAX_NAME_LENGTH} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {notify} from '~utils/notify';
import {usePlanPictures} from './usePlanPictures';
import {useUnsavedSketch} from './useUnsavedSketch';

const COPY = ' (copy)';

export const useAreaActions = area => {
  const {
    id: areaId,
    jobId,
    name,
    room,
    surface,
    points,
    cutouts,
    sketch,
  } = area;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {add, remove} = useEdits();
  const pictures = usePlanPictures(jobId, areaId);
  const [unsaved, keep] = useUnsavedSketch(jobId, areaId);

  const duplicate = async () => {
    const copy = {jobId, room, surface, points, cutouts, sketch};
    const copyName = name.slice(0, MAX_NAME_LENGTH - COPY.length) + COPY;
    if (await add('area', {...copy, name: copyName})) {
      notify('Area duplicated.', {tone: 'success'});
    }
  };

  const deleteArea = async () => {
    const isMeant = await confirm({
      title: `Delete ${name || 'this area'}?`,
      message:
        'Its sketch goes with it. A draft quote will offer to remove its lines, and quotes that were sent stay as they are.',
      confirmLabel: 'Delete area',
      danger: true,
    });
    if (isMeant && (await remove('area', areaId))) {
      keep(undefined);
      await pictures.deleteUnused([sketch, unsaved?.draft.sketch]);
    }
  };

  return {
    hasUnsavedWork: Boolean(unsaved),
    open: () => navigation.navigate('AreaSketch', {jobId, areaId}),
    price: zoneId => navigation.navigate('PriceArea', {jobId, areaId, zoneId}),
    duplicate,
    deleteArea,
  };
};
