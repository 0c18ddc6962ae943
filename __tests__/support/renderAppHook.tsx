import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/Services';
import { createStore } from '../../src/store/createStore';
import { createMemoryServices } from './memoryServices';
import { API_URL } from './mockServer';

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `useHook` with a new store, and waits for its first requests. Needs fake timers. */
export async function renderAppHook<Result>(
  useHook: () => Result,
  overrides: Partial<Services> = {},
) {
  const services = { ...createMemoryServices(API_URL), ...overrides };
  const store = await createStore(services);
  const view = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  await advanceTime(1000);
  return { ...view, store };
}
