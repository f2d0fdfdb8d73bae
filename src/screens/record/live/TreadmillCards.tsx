import {distanceFigure, paceFigure} from '@stridekin/core/units';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Figures} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';
import {sensesNoSteps} from '../readings';
import {ConsoleField, type ConsoleProps} from './ConsoleField';

export function TreadmillCards({recording, consoleEntry}: ConsoleProps) {
  const {units} = useAthlete();
  const {distanceM, speedMps, cadence} = recording;
  const isEstimate = !recording.console;
  return (
    <>
      <Card>
        <Figures
          figures={[
            {
              label: isEstimate ? `${units}, estimated` : units,
              value: distanceFigure(distanceM, units),
            },
            {label: `Pace /${units}`, value: paceFigure(speedMps, units)},
            {label: 'Steps /min', value: cadence ? cadence.toFixed(0) : '–'},
          ]}
        />
      </Card>
      {isEstimate && sensesNoSteps(recording) && (
        <Banner
          icon="shoe-prints"
          title="No steps sensed"
          message="Carry your phone for an estimate, or enter the treadmill’s distance when you finish."
        />
      )}
      <ConsoleField
        entry={consoleEntry}
        hint="Optional. What the treadmill shows counts as your distance."
      />
    </>
  );
}
