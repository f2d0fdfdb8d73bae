import {useState} from 'react';
import {useSyncState} from '../../api/useSyncState';
import {useLiveRecording, useRecorder} from '../../contexts/RecordingContext';
import {useSession} from '../../contexts/SessionContext';
import {useObservable} from '../../hooks/useObservable';
import type {LiveRecording} from '../../tasks/recording/types';
import type {Pairing} from '../../tasks/watch/Pairing';
import {LiveFace} from './LiveFace';
import {PairedFace} from './PairedFace';
import {PairingFace} from './PairingFace';
import {PausedFace} from './PausedFace';
import {StartFace} from './StartFace';
import {SummaryFace} from './SummaryFace';

/** Picks the face. Unpairing waits until a workout under way has been saved. */
export function WearerFaces({pairing}: {pairing: Pairing}) {
  const recorder = useRecorder();
  const recording = useLiveRecording();
  const isPaired = useObservable(useSession().token) !== null;
  const isJustPaired = useObservable(pairing.isJustPaired);
  const {waiting, parked} = useSyncState();
  const [finished, setFinished] = useState<LiveRecording | null>();

  function finish() {
    setFinished(recording);
    return recorder.finish();
  }

  function discard() {
    setFinished(null);
    return recorder.discard();
  }

  if (recording === undefined) {
    return null;
  }
  if (recording?.paused) {
    return (
      <PausedFace recording={recording} onFinish={finish} onDiscard={discard} />
    );
  }
  if (recording) {
    return <LiveFace recording={recording} />;
  }
  if (finished) {
    return <SummaryFace workout={finished} onDone={() => setFinished(null)} />;
  }
  if (!isPaired) {
    const unsent = waiting.length + parked.length;
    return <PairingFace pairing={pairing} unsent={unsent} />;
  }
  if (isJustPaired) {
    return <PairedFace onDone={() => pairing.isJustPaired.set(false)} />;
  }
  return <StartFace />;
}
