// Changing a job's status by hand, undoing that, and deleting a job.
import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '~components/Common';
import {billingLeftInWords, jobStatus, takeBackEdits} from '~core/jobs';
import {earlyStartWarning} from '~core/quotes';
import {undoEdit} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {notify} from '~utils/notify';

const DONE = {in_progress: 'started', complete: 'complete', lost: 'lost'};

export const takeBackWording = {
  accepted: {
    label: 'Take back “accepted”',
    message: 'The quote goes back to waiting for an answer.',
  },
  in_progress: {label: 'Take back “started”'},
  complete: {label: 'Take back “complete”'},
  lost: {label: 'Take back “lost”'},
  paid: {
    label: 'Take back the last payment',
    message: 'It stays on record as reversed, and the amount is owed again.',
  },
};

export const useJobMoves = jobRecords => {
  const navigation = useNavigation();
  const {add, commit, remove} = useEdits();
  const confirm = useConfirm();
  const {timeZone} = useBusiness();
  const today = useToday();
  const jobId = jobRecords.job.id;

  const warningBefore = {
    lost: () => ({
      title: 'Mark this job lost?',
      message: billingLeftInWords(jobRecords),
    }),
    in_progress: () => earlyStartWarning(jobRecords, today, timeZone),
  };

  const move = async to => {
    const warning = warningBefore[to]?.();
    if (
      warning?.message &&
      !(await confirm({...warning, confirmLabel: `Mark ${DONE[to]}`}))
    ) {
      return;
    }
    const id = await add('move', {jobId, to});
    if (id) {
      notify(`Job marked ${DONE[to]}.`, {
        tone: 'success',
        action: {label: 'Undo', onPress: () => commit([undoEdit({id, jobId})])},
      });
    }
  };

  // Undoing a customer's answer or a payment asks first. Undoing a move does not,
  // since one tap redoes it.
  const takeBack = async () => {
    const status = jobStatus(jobRecords);
    const {label, message} = takeBackWording[status];
    const billing = status === 'accepted' && billingLeftInWords(jobRecords);
    const isMeant =
      !message ||
      (await confirm({
        title: `${label}?`,
        message: billing ? `${message} ${billing}` : message,
        confirmLabel: 'Take it back',
        danger: true,
      }));
    if (isMeant && (await commit(takeBackEdits(jobRecords)))) {
      notify('Taken back.');
    }
  };

  const deleteJob = async () => {
    const isMeant = await confirm({
      title: `Delete ${jobRecords.job.title}?`,
      message:
        'Its areas, photos, notes and drafts go with it. This cannot be undone.',
      confirmLabel: 'Delete job',
      danger: true,
    });
    if (isMeant && (await remove('job', jobId))) {
      navigation.goBack();
    }
  };

  return {move, takeBack, deleteJob};
};
