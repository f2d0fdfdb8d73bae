import {useEffect, useState} from 'react';

interface Restorable {
  restore(): Promise<void>;
}

// Android may take the screens away and put them back while tasks run on.
const restored = new WeakMap<object, Restorable>();

/** The device's one root task; undefined until it is back from storage. */
export function useRestored<Host extends object, Root extends Restorable>(
  RootTask: new (device: Host) => Root,
  device: Host,
): Root | undefined {
  const [root, setRoot] = useState<Root>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    async function restoreOnce() {
      if (!restored.has(device)) {
        const task = new RootTask(device);
        await task.restore();
        restored.set(device, task);
      }
      return restored.get(device) as Root;
    }
    restoreOnce().then(setRoot, setError);
  }, [RootTask, device]);

  if (error) {
    throw error;
  }
  return root;
}
