import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {colors} from '../../../theme';
import {useCanvas} from '../art/canvas';
import {INNER_WIDTH_PX, Page, Scenery, Strip, Wash} from '../art/layout';
import {Masthead} from '../art/lettering';
import {Motif} from '../art/Motif';
import {paints} from '../art/paints';
import {LeadStat, StatRow} from '../art/stats';

const PADDING_PX = 44;
const WITHIN_PX = INNER_WIDTH_PX - 2 * PADDING_PX;
const LANE_RADII = Array.from({length: 11}, (_, lane) => 700 + lane * 190);

function PinHoles() {
  const {px} = useCanvas();
  const hole = {width: px(30), height: px(30), borderRadius: px(15)};
  return (
    <Strip row style={styles.holes}>
      <View style={[styles.hole, hole]} />
      <View style={[styles.hole, hole]} />
    </Strip>
  );
}

export function RaceBib() {
  const {isTall, px} = useCanvas();
  const print = {center: true, within: WITHIN_PX, accent: 'navy'} as const;
  return (
    <>
      <Wash colors={paints.tartan} />
      <Scenery>
        {LANE_RADII.map(radius => (
          <Circle
            key={radius}
            cx={1500}
            cy={400}
            r={radius}
            fill="none"
            stroke={colors.white}
            strokeOpacity={isTall ? 0.22 : 0.7}
            strokeWidth={10}
          />
        ))}
      </Scenery>
      <Page>
        {isTall ? <Motif color="white" weight={16} /> : <Strip fill />}
        <View style={[styles.bib, {borderRadius: px(36)}]}>
          <Strip pad={PADDING_PX} style={styles.band}>
            <Masthead ink="white" accent="aqua" />
          </Strip>
          <Strip pad={32}>
            <PinHoles />
            <LeadStat size={280} ink="text" {...print} />
            {!isTall && (
              <View style={{height: px(120), marginBottom: px(-30)}}>
                <Motif color="orange" weight={8} />
              </View>
            )}
            <PinHoles />
          </Strip>
          <Strip pad={PADDING_PX} style={styles.tearOff}>
            <StatRow afterLead size={80} ink="navy" {...print} />
          </Strip>
        </View>
        {!isTall && <Strip fill />}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  bib: {
    overflow: 'hidden',
    backgroundColor: colors.white,
    transform: [{rotate: '-3deg'}],
  },
  band: {backgroundColor: colors.navy},
  tearOff: {backgroundColor: colors.aqua},
  holes: {justifyContent: 'space-between'},
  hole: {backgroundColor: paints.tartan[1]},
});
