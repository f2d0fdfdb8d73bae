import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import type {Links} from '../device/links';

// The system keeps reporting the address that launched the app.
const seenLaunch = new WeakMap<Links, string>();
// Such as an alert that was tapped while signed out.
const waiting = new WeakMap<Links, string>();

/** An address that `handle` declines waits for the next screens that listen. */
export function useIncomingLinks(handle: (url: string) => boolean): void {
  const {links} = useDevice();
  const offer = useEffectEvent((url: string) => {
    if (!handle(url)) {
      waiting.set(links, url);
    }
  });
  useEffect(() => {
    links.initial().then(launch => {
      const isNew = launch !== null && launch !== seenLaunch.get(links);
      const url = isNew ? launch : waiting.get(links);
      seenLaunch.set(links, launch ?? '');
      waiting.delete(links);
      if (url) {
        offer(url);
      }
    });
    return links.onOpen(url => offer(url));
  }, [links]);
}
