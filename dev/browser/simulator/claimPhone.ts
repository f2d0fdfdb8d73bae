const KEY = 'phone';
// Long enough for the page before a reload to let go.
const RELOAD_WAIT_MS = 2000;

function holdWhileOpen(name: string, options: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    const hold = (lock: Lock | null) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    };
    navigator.locks.request(name, options, hold).catch(() => resolve(false));
  });
}

/** Each open tab is a phone of its own, and keeps it across reloads. */
export async function claimPhone(): Promise<string> {
  const mine = sessionStorage.getItem(KEY);
  const signal = AbortSignal.timeout(RELOAD_WAIT_MS);
  if (mine && (await holdWhileOpen(mine, {signal}))) {
    return mine;
  }
  for (let number = 1; ; number++) {
    const name = `Phone ${number}`;
    if (await holdWhileOpen(name, {ifAvailable: true})) {
      sessionStorage.setItem(KEY, name);
      return name;
    }
  }
}
