/** Returns a promise that stays pending until the test calls `resolve`. */
export function createDeferred<T = void>() {
  let resolve: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
