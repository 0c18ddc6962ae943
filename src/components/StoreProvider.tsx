import {
  type FC,
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { type AppStore, createStore } from '../store/createStore';
import ErrorState from './states/ErrorState';

/** Renders its children once the device's stored state has been read. */
const StoreProvider: FC<PropsWithChildren> = ({ children }) => {
  const services = useServices();
  const [store, setStore] = useState<AppStore>();
  const [error, setError] = useState<unknown>();

  const loadStore = useCallback(() => {
    createStore(services).then(setStore, setError);
  }, [services]);

  useEffect(loadStore, [loadStore]);

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return error ? <ErrorState error={error} onRetry={loadStore} /> : null;
};

export default StoreProvider;
