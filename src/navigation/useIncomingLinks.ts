import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import type {Links} from '../device/links';

// The system keeps reporting the address that launched the app.
const handledLaunch = new WeakMap<Links, string>();

/** `handle` says whether the address was meant for it. */
export function useIncomingLinks(handle: (url: string) => boolean): void {
  const {links} = useDevice();
  const onLink = useEffectEvent(handle);
  useEffect(() => {
    links.initial().then(url => {
      if (url && handledLaunch.get(links) !== url && onLink(url)) {
        handledLaunch.set(links, url);
      }
    });
    return links.onOpen(url => onLink(url));
  }, [links]);
}
