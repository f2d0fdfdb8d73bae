import {useEffect, useEffectEvent, useState} from 'react';
import {ContainedImage} from '../../../src/components/ContainedImage';
import {useIsOnline} from '../../../src/contexts/SessionContext';
import type {ServerImageProps} from '../../../src/device/views';

/** A browser's images send no headers, so the picture is fetched first. */
export function FetchedImage(props: ServerImageProps) {
  const {url, headers, label} = props;
  const isOnline = useIsOnline();
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(props.onError);
  const show = useEffectEvent((fetchedUrl: string) => {
    setObjectUrl(fetchedUrl);
    props.onLoad();
  });
  const fetchImage = useEffectEvent(async (address: string) => {
    const response = isOnline
      ? await fetch(address, {headers})
      : Response.error();
    if (!response.ok) {
      throw new Error(response.statusText);
    }
    return URL.createObjectURL(await response.blob());
  });

  useEffect(() => {
    const fetched = fetchImage(url);
    fetched.then(
      fetchedUrl => show(fetchedUrl),
      () => reportError(),
    );
    return () => {
      Promise.allSettled([fetched.then(URL.revokeObjectURL)]);
    };
  }, [url]);

  return objectUrl ? <ContainedImage url={objectUrl} label={label} /> : null;
}
