import { setupListeners } from '@reduxjs/toolkit/query';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useBackgroundRetry } from '../../src/hooks/useBackgroundRetry';
import { createStore } from '../../src/store/createStore';
import { createMemoryServices } from '../support/memoryServices';
import { API_URL } from '../support/mockServer';

type DeviceEvent = 'onOffline' | 'onOnline' | 'onFocusLost' | 'onFocus';

jest.useFakeTimers();

async function renderWithPendingWork() {
  const store = await createStore(createMemoryServices(API_URL));
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  const sendWork = () => async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
  };
  renderHook(() => useBackgroundRetry(true, sendWork), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const emitEvent = (event: DeviceEvent) =>
    act(() => {
      setupListeners(store.dispatch, (dispatch, actions) => {
        dispatch(actions[event]());
        return () => undefined;
      });
    });
  return { attemptSeconds, emitEvent };
}

test('the delay between attempts doubles up to a minute', async () => {
  const { attemptSeconds } = await renderWithPendingWork();

  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test.each<[DeviceEvent, DeviceEvent]>([
  ['onOffline', 'onOnline'],
  ['onFocusLost', 'onFocus'],
])('attempts pause at %s and resume at %s', async (pause, resume) => {
  const { attemptSeconds, emitEvent } = await renderWithPendingWork();
  emitEvent(pause);
  await jest.advanceTimersByTimeAsync(100_000);

  emitEvent(resume);

  expect(attemptSeconds).toEqual([0, 100]);
});
