import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from './queryClient';

jest.useFakeTimers();

afterEach(() => queryClient.clear());

test('data that is first read after the reply has arrived is current', async () => {
  const { result } = renderHook(() => {
    const query = useQuery({ queryKey: ['greeting'], queryFn: async () => 'hello' }, queryClient);
    return { query, refetch: query.refetch };
  });

  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(result.current.query.data).toBe('hello');
});
