import {act, renderHook} from '@testing-library/react-native';
import {useState} from 'react';
import {useParamsAhead} from '../../src/hooks/useParamsAhead';

test('a tap that comes as the navigator is told of the last one is not lost', () => {
  const {result} = renderHook(() => {
    const [params, setParams] = useState({day: 1});
    const [navigation] = useState({
      setParams(change) {
        if (change.day === 2) result.current.show({day: 3});
        setParams(change);
      },
    });
    const [shown, show] = useParamsAhead(params, navigation);
    return {params, shown, show};
  });
  act(() => result.current.show({day: 2}));
  expect(result.current).toMatchObject({params: {day: 3}, shown: {day: 3}});
});
