import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import type {Links} from '../device/links';

// The system keeps reporting the address that launched the app.
const launchHandled = new WeakSet<Links>();

/** `handle` says whether the address was meant for it. */
export function useIncomingLinks(handle: (url: string) => boolean): void {
  const {links} = useDevice();
  const onLink = useEffectEvent(handle);
  useEffect(() => {
    links.initial().then(url => {
      if (url && !launchHandled.has(links) && onLink(url)) {
        launchHandled.add(links);
      }
    });
    return links.onOpen(url => onLink(url));
  }, [links]);
}
