import {CrashBoundary} from './components/CrashBoundary';
import {SessionProvider} from './contexts/SessionContext';
import {WatchDeviceProvider} from './contexts/WatchDeviceContext';
import {WearerProvider} from './contexts/WearerContext';
import type {WatchDevice} from './device/WatchDevice';
import {useObservable} from './hooks/useObservable';
import {useRestored} from './hooks/useRestored';
import {PairingFace} from './screens/watch/PairingFace';
import {Dial} from './screens/watch/parts/Dial';
import {DialNotices} from './screens/watch/parts/DialNotices';
import {Apology} from './screens/watch/parts/Prompt';
import {WearerFaces} from './screens/watch/WearerFaces';
import {Pairing} from './tasks/watch/Pairing';

function Faces({pairing}: {pairing: Pairing}) {
  const kept = useObservable(pairing.keeper.current);
  if (!kept) {
    return <PairingFace pairing={pairing} />;
  }
  return (
    <SessionProvider key={kept.user.id} session={kept.session}>
      <WearerProvider wearer={kept.user}>
        <WearerFaces pairing={pairing} />
      </WearerProvider>
    </SessionProvider>
  );
}

function Entrance({device}: {device: WatchDevice}) {
  const pairing = useRestored(Pairing, device);
  return pairing && <Faces pairing={pairing} />;
}

export function WatchApp({device}: {device: WatchDevice}) {
  return (
    <WatchDeviceProvider device={device}>
      <Dial>
        <DialNotices>
          <CrashBoundary crashReports={device.crashReports} Apology={Apology}>
            <Entrance device={device} />
          </CrashBoundary>
        </DialNotices>
      </Dial>
    </WatchDeviceProvider>
  );
}
