// What else can be done with a job, besides its next step.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {MenuSheet} from '~components/Common';
import {jobStatus, mayDeleteJob, movesOpenTo, takeBackEdits} from '~core';
import {takeBackWording, useJobMoves} from '~hooks/useJobMoves';

const MOVES = {
  in_progress: {label: 'Mark started', icon: Play},
  complete: {label: 'Mark complete', icon: CircleCheck},
  lost: {label: 'Mark lost', icon: CircleX},
};

export const JobMenu = ({file, visible, onEdit, onClose}) => {
  const {move, takeBack, deleteJob} = useJobMoves(file);
  return (
    <MenuSheet
      visible={visible}
      title={file.job.title}
      onClose={onClose}
      items={[
        {label: 'Edit job', icon: Pencil, onPress: onEdit},
        ...movesOpenTo(file).map(to => ({
          ...MOVES[to],
          onPress: () => move(to),
        })),
        takeBackEdits(file).length > 0 && {
          label: takeBackWording[jobStatus(file)].label,
          icon: Undo2,
          onPress: takeBack,
        },
        mayDeleteJob(file) && {
          label: 'Delete job',
          icon: Trash,
          danger: true,
          onPress: deleteJob,
        },
      ]}
    />
  );
};
