import {act, renderHook} from '@testing-library/react-native';
import {z} from 'zod';
import {Refusal} from '../../src/domain/refusal';
import {useAction} from '../../src/hooks/useAction';
import {useCheckedForm} from '../../src/hooks/useCheckedForm';
import {toastStore} from '../../src/utils/toast';

const useButton = save => useAction(save).run;
const useForm = save => useCheckedForm(z.object({}), {}, save).submit;

test.each([
  ['a button', useButton],
  ['a form', useForm],
])('%s sends a double tap once, and can try again', async (_, useSend) => {
  const save = jest.fn().mockRejectedValue(new Refusal('forbidden'));
  const {result} = renderHook(() => useSend(save));

  await act(async () => {
    result.current();
    result.current();
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(toastStore.getState().toast.text).toBe('Ehhez nincs jogosultságod.');

  await act(async () => result.current());
  expect(save).toHaveBeenCalledTimes(2);
});
