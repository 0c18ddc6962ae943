import { renderHook } from '@testing-library/react-native';
import {
  PREVIOUS_DATA_TIMEOUT_MS,
  useDisplayedData,
} from '../../src/hooks/useDisplayedData';
import { advanceTime } from '../support/renderAppHook';

jest.useFakeTimers();

function renderPendingQuery(currentData?: string) {
  return renderHook(() =>
    useDisplayedData({ data: '10.00', currentData, isFetching: true }),
  ).result;
}

test("the previous arguments' data is shown during a quick request", async () => {
  const result = renderPendingQuery();

  await advanceTime(PREVIOUS_DATA_TIMEOUT_MS - 1);

  expect(result.current).toBe('10.00');
});

test("the previous arguments' data is hidden during a slow request", async () => {
  const result = renderPendingQuery();

  await advanceTime(PREVIOUS_DATA_TIMEOUT_MS);

  expect(result.current).toBeUndefined();
});

test("the current arguments' data is shown during a slow refetch", async () => {
  const result = renderPendingQuery('10.00');

  await advanceTime(PREVIOUS_DATA_TIMEOUT_MS);

  expect(result.current).toBe('10.00');
});
