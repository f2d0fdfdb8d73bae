import {linkSportsWatch, uploadImport} from '@stridekin/core/api/imports';
import {HOUR_MS, MINUTE_MS} from '@stridekin/core/clock';
import {useState} from 'react';
import {useObservable} from '../../../../src/hooks/useObservable';
import {Observable} from '../../../../src/tasks/Observable';
import {generateRun, toTcx} from '../../../watchPlatform/runFile';
import {callDevServer, SERVER_URL} from '../../devApi';
import {Section, type SectionProps} from '../parts';

// The panel is unmounted while it is closed.
const heldKey = new Observable('');
const sentFile = new Observable<File | null>(null);

/** A run of 20 to 45 minutes that began one to nine hours ago. */
function newRunFile(now: number): File {
  const minutes = 20 + Math.round(Math.random() * 25);
  const run = {
    startAt: now - HOUR_MS - Math.round(Math.random() * 480) * MINUTE_MS,
    seconds: minutes * 60,
    distanceM: minutes * (160 + Math.round(Math.random() * 20)),
  };
  const tcx = toTcx([generateRun(run)], {...run, timerS: run.seconds});
  return new File([tcx], 'watch-run.tcx');
}

async function post(path: string, token: string | null, body?: FormData) {
  const headers = {Authorization: `Bearer ${token}`};
  const reply = await fetch(SERVER_URL + path, {method: 'POST', headers, body});
  const answer = await reply.json();
  if (!reply.ok) {
    throw new Error(`${reply.status}: ${answer.message}`);
  }
  return answer;
}

/** Plays a watch maker's service, which knows only the upload key. */
export default function WatchPlatform({simulator}: SectionProps) {
  const key = useObservable(heldKey);
  const lastFile = useObservable(sentFile);
  const [report, setReport] = useState('');

  async function withKey(work: (uploadKey: string) => Promise<string>) {
    try {
      const uploadKey: string =
        key || (await post(linkSportsWatch.path, simulator.token.get())).key;
      heldKey.set(uploadKey);
      setReport(await work(uploadKey));
    } catch (error) {
      setReport((error as Error).message);
    }
    // The app reads afresh, as when the athlete comes back to it.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  const send = (file: File) =>
    withKey(async uploadKey => {
      sentFile.set(file);
      const form = new FormData();
      form.append('file', file);
      const {status} = await post(uploadImport.path, uploadKey, form);
      return `The server answered: ${status}.`;
    });

  const expire = () =>
    withKey(async uploadKey => {
      await callDevServer('/expire-upload-key', {key: uploadKey});
      return 'This key is no longer valid.';
    });

  return (
    <Section title="Pretend watch platform">
      <input
        aria-label="Upload key"
        placeholder="Paste the key, or leave empty for a new one"
        value={key}
        onChange={event => heldKey.set(event.target.value.trim())}
      />
      <div className="choice">
        <button onClick={() => send(newRunFile(Date.now()))}>Send a run</button>
        <button disabled={!lastFile} onClick={() => lastFile && send(lastFile)}>
          Send it again
        </button>
        <button onClick={expire}>Expire the link</button>
      </div>
      <p role="status">{report}</p>
    </Section>
  );
}
