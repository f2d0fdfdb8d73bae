import {useCallback, useRef, useState} from 'react';
import {useRecordingDevice} from '../contexts/DeviceContext';
import {useNotice} from '../contexts/NoticeContext';
import {Failure, messageOf} from '../tasks/Failure';

/**
 * Runs what the athlete asked for and shows a failure as a notice, until they try
 * again. A second tap while it is under way is ignored, unless runs may `overlap`.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  {overlap = false} = {},
) {
  const showNotice = useNotice();
  const {crashReports} = useRecordingDevice();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  const hasFailed = useRef(false);
  const latestAction = useRef(action);
  latestAction.current = action;

  const run = useCallback(
    async (...args: Args) => {
      if (isRunning.current && !overlap) {
        return;
      }
      if (hasFailed.current) {
        hasFailed.current = false;
        showNotice('');
      }
      try {
        const result = latestAction.current(...args);
        if (result instanceof Promise) {
          isRunning.current = true;
          setIsBusy(true);
          await result;
        }
      } catch (error) {
        hasFailed.current = true;
        showNotice(messageOf(error), 'problem');
        if (!(error instanceof Failure)) {
          crashReports.record(error);
        }
      }
      isRunning.current = false;
      setIsBusy(false);
    },
    [crashReports, overlap, showNotice],
  );
  return {run, isBusy};
}
