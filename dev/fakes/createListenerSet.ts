import type { Unsubscribe } from '../../src/utils/services';

interface ListenerSet {
  addListener: (listener: () => void) => Unsubscribe;
  notifyListeners: () => void;
}

export function createListenerSet(): ListenerSet {
  const listeners = new Set<() => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}
