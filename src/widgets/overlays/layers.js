import { useEffect, useId, useSyncExternalStore } from 'react';

// A phone shows one modal at a time, and nothing above it but its own children.
// So each open sheet is a layer, and toasts and questions appear in the top one.

export const createSignal = initial => {
  let value = initial;
  const listeners = new Set();
  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const get = () => value;
  return {
    get,
    set: next => {
      value = next;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
};

/** Makes a hook that says whether its component is the last mounted of those that call it. */
export const createLayers = () => {
  const layers = createSignal([]);
  return function useIsTopLayer() {
    const id = useId();
    useEffect(() => {
      layers.set([...layers.get(), id]);
      return () => layers.set(layers.get().filter(other => other !== id));
    }, [id]);
    const mounted = layers.useValue();
    return mounted[mounted.length - 1] === id;
  };
};
