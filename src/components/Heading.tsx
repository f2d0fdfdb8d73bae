import type {ReactNode} from 'react';
import {AppText} from './AppText';
import {Inline} from './Inline';

/** The title of a card or of a group of rows. */
export function Heading({title, aside}: {title: string; aside?: ReactNode}) {
  return (
    <Inline>
      <AppText role="heading" variant="strong" fill>
        {title}
      </AppText>
      {aside}
    </Inline>
  );
}
