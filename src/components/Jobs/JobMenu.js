// What else can be done with a job, besides its next step.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {MenuSheet} from '~components/Common';
import {jobStatus, mayDeleteJob, movesOpenTo, takeBackEdits} from '~core/jobs';
import {takeBackWording, useJobMoves} from '~hooks/jobs/useJobMoves';

const MOVES = {
  in_progress: {label: 'Mark started', icon: Play},
  complete: {label: 'Mark complete', icon: CircleCheck},
  lost: {label: 'Mark lost', icon: CircleX},
};

export const JobMenu = ({jobRecords, visible, onEdit, onClose}) => {
  const {move, takeBack, deleteJob} = useJobMoves(jobRecords);
  return (
    <MenuSheet
      visible={visible}
      title={jobRecords.job.title}
      onClose={onClose}
      items={[
        {label: 'Edit job', icon: Pencil, onPress: onEdit},
        ...movesOpenTo(jobRecords).map(to => ({
          ...MOVES[to],
          onPress: () => move(to),
        })),
        takeBackEdits(jobRecords).length > 0 && {
          label: takeBackWording[jobStatus(jobRecords)].label,
          icon: Undo2,
          onPress: takeBack,
        },
        mayDeleteJob(jobRecords) && {
          label: 'Delete job',
          icon: Trash,
          danger: true,
          onPress: deleteJob,
        },
      ]}
    />
  );
};
