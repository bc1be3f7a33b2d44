// Shows the question that `useConfirm` asks. iOS can present a modal only from the topmost
// one, so every sheet contains a host, and only the last one mounted shows the question.
import {useEffect, useId} from 'react';
import {useQuestion} from '~context/ConfirmContext';
import {ActionButton} from './ActionButton';
import {SheetPanel} from './SheetPanel';
import {ThemedText} from './ThemedText';

export const ConfirmHost = () => {
  const id = useId();
  const {question, topHost, addHost} = useQuestion();
  useEffect(() => addHost(id), [addHost, id]);
  if (!question || topHost !== id) {
    return null;
  }
  const {title, message, confirmLabel, cancelLabel, danger, answer} = question;
  return (
    <SheetPanel
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <ActionButton
            kind={danger ? 'danger' : 'main'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <ActionButton
            kind="second"
            label={cancelLabel ?? 'Cancel'}
            onPress={() => answer(false)}
          />
        </>
      }>
      {message ? <ThemedText>{message}</ThemedText> : null}
    </SheetPanel>
  );
};
