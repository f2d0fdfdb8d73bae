import {BackByStrip} from './backBy/BackByLinks';
import {SharingStrip} from './live/SharingStrip';
import {SosStrip} from './sos/SosStrip';

/** What the circle can see or has been told, kept in view above the tab bar. */
export function CircleStrips() {
  return (
    <>
      <SosStrip />
      <BackByStrip />
      <SharingStrip />
    </>
  );
}
