import {Circle} from 'react-native-svg';
import {colors} from '../../../theme';
import {useCanvas} from '../art/canvas';
import {Page, Scenery, Wash} from '../art/layout';
import {Masthead, type Inks} from '../art/lettering';
import {Motif} from '../art/Motif';
import {paints} from '../art/paints';
import {LeadStat, StatRow} from '../art/stats';

const INKS: Inks = {ink: 'white', accent: 'aqua'};
const LANE_RADII = [150, 210, 270, 330, 390];

export function Night() {
  const {isTall} = useCanvas();
  return (
    <>
      <Wash colors={paints.nightSky} />
      <Scenery>
        {LANE_RADII.map((radius, lane) => (
          <Circle
            key={radius}
            cx={1140}
            cy={60}
            r={radius}
            fill="none"
            stroke={lane === 0 ? colors.orange : colors.sky}
            strokeOpacity={lane === 0 ? 1 : 0.3 / lane}
            strokeWidth={14}
          />
        ))}
      </Scenery>
      <Page>
        <Masthead {...INKS} />
        <Motif color="aqua" glows />
        <LeadStat size={isTall ? 280 : 200} {...INKS} />
        <StatRow afterLead size={isTall ? 96 : 76} {...INKS} />
      </Page>
    </>
  );
}
