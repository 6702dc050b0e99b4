export function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

export async function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`timed out, timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let latestOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = Promise.allSettled([latestOperation]).then(operation);
    latestOperation = result;
    return result;
  };
}
