import {Platform} from 'react-native';
import {act, renderHook} from '@testing-library/react-native';
import {ConfirmProvider, useConfirm, useQuestion} from './ConfirmContext';

test('on iOS an answer is given only once its question has gone', async () => {
  const {result} = renderHook(() => ({ask: useConfirm(), ...useQuestion()}), {
    wrapper: ConfirmProvider,
  });
  const onAnswer = jest.fn();
  let answered;
  act(() => {
    answered = result.current.ask({title: 'Discard?'}).then(onAnswer);
  });
  await act(async () => result.current.question.answer(true));
  expect(result.current.question).toBe(null);
  expect(onAnswer).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await answered;
  expect(onAnswer).toHaveBeenCalledWith(true);
});
