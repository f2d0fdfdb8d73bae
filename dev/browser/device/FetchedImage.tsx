import {useEffect, useEffectEvent, useState} from 'react';
import {ContainedImage} from '../../../src/components/ContainedImage';
import type {ServerImageProps} from '../../../src/device/views';

/** A browser's images send no headers, so the picture is fetched first. */
export function FetchedImage({url, headers, label, onError}: ServerImageProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);
  const fetchImage = useEffectEvent(async (address: string) => {
    const response = await fetch(address, {headers});
    if (!response.ok) {
      throw new Error(response.statusText);
    }
    return URL.createObjectURL(await response.blob());
  });

  useEffect(() => {
    const fetched = fetchImage(url);
    fetched.then(setObjectUrl, () => reportError());
    return () => {
      Promise.allSettled([fetched.then(URL.revokeObjectURL)]);
    };
  }, [url]);

  return objectUrl ? <ContainedImage url={objectUrl} label={label} /> : null;
}
