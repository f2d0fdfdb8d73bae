import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';
import {useCanvas} from '../art/canvas';
import {Page, Scenery, Strip, Wash} from '../art/layout';
import {Masthead, type Inks} from '../art/lettering';
import {Motif} from '../art/Motif';
import {paints} from '../art/paints';
import {LeadStat, StatRow} from '../art/stats';

const INKS: Inks = {ink: 'white', accent: 'paleAmber'};
const HALOS = [1, 1.16, 1.36];
const RIDGES = [
  'M0-400C120-450 230-340 400-290S720-300 860-380 1030-420 1080-400',
  'M0-290C150-350 300-270 520-250S900-350 1080-300',
  'M0-230C220-190 380-260 600-240S920-200 1080-250',
];
const LAYOUTS = {
  square: {lift: 0, sunAt: 440, sunRadius: 200},
  tall: {lift: 220, sunAt: 760, sunRadius: 340},
};

export function Sunrise() {
  const {isTall, px} = useCanvas();
  const {lift, sunAt, sunRadius} = LAYOUTS[isTall ? 'tall' : 'square'];
  const side = sunRadius * 1.3;
  const withinSun = {
    width: px(side),
    height: px(side),
    bottom: px(sunAt - side / 2),
  };
  return (
    <>
      <Wash colors={paints.dawnSky} />
      <Scenery>
        {HALOS.map(scale => (
          <Circle
            key={scale}
            cx={540}
            cy={-sunAt}
            r={sunRadius * scale}
            fill={paints.sun}
            fillOpacity={scale === 1 ? 1 : 0.14}
          />
        ))}
        {RIDGES.map((ridge, index) => (
          <Path
            key={ridge}
            d={`${ridge}V${lift}H0Z`}
            transform={`translate(0 ${-lift})`}
            fill={paints.hills[index]}
          />
        ))}
      </Scenery>
      <View style={[styles.sun, withinSun]}>
        <Motif color="rust" weight={isTall ? 13 : 9} />
      </View>
      <Page>
        <Masthead {...INKS} />
        <Strip fill>
          <LeadStat center size={isTall ? 300 : 190} {...INKS} />
        </Strip>
        <StatRow center afterLead size={isTall ? 96 : 72} {...INKS} />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  sun: {position: 'absolute', alignSelf: 'center'},
});
