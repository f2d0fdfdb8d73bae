/** Runs each step once the one before it has ended, well or badly. */
export function createQueue() {
  let last = Promise.resolve();
  return (step: () => Promise<void>): Promise<void> => {
    const outcome = last.then(step);
    last = outcome.catch(() => {});
    return outcome;
  };
}
