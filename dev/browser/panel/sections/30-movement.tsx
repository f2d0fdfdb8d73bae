import {MINUTE_MS} from '@stridekin/core/clock';
import {formatMinutes} from '@stridekin/core/units';
import {useObservable} from '../../../../src/hooks/useObservable';
import {GAITS, RECEPTIONS} from '../../simulator/Athlete';
import {Section, Switch, type SectionProps} from '../parts';

const SPEED_UPS = [1, 10, 30, 120].map(times => [times, `${times}×`] as const);

function optionsOf<Key extends string>(table: Record<Key, {label: string}>) {
  const keys = Object.keys(table) as Key[];
  return keys.map(key => [key, table[key].label] as const);
}

export default function Movement({simulator}: SectionProps) {
  const {athlete, speedUp, aheadMs} = simulator;
  const aheadMin = useObservable(aheadMs) / MINUTE_MS;

  function resetClock() {
    speedUp.set(1);
    aheadMs.set(0);
    window.location.reload();
  }

  return (
    <Section title="GPS simulator">
      <Switch
        label="Athlete"
        setting={athlete.gait}
        options={optionsOf(GAITS)}
      />
      <Switch
        label="Signal"
        setting={athlete.reception}
        options={optionsOf(RECEPTIONS)}
      />
      <Switch
        label="Time while recording"
        setting={speedUp}
        options={SPEED_UPS}
      />
      {aheadMin >= 1 && (
        <div className="choice">
          <span>The clock is {formatMinutes(aheadMin)} ahead</span>
          <button onClick={resetClock}>Reset</button>
        </div>
      )}
    </Section>
  );
}
