export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function waitIndefinitely(): Promise<never> {
  return new Promise(() => {});
}
