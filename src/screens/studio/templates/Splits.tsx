import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';
import {useCanvas} from '../art/canvas';
import {INNER_WIDTH_PX, Page, Strip, Wash} from '../art/layout';
import {Masthead, Words, type Inks} from '../art/lettering';
import {Motif} from '../art/Motif';
import {paints} from '../art/paints';
import {LeadStat, StatRow} from '../art/stats';

const INKS: Inks = {ink: 'navy', accent: 'teal'};
const MOST_LABELLED = 12;

function Columns({tallest}: {tallest: number}) {
  const {splits, px} = useCanvas();
  const speeds = splits.map(split => split.speedMps);
  const topSpeed = Math.max(...speeds);
  const slot = INNER_WIDTH_PX / splits.length;
  return (
    <Strip row fill gap={Math.min(20, slot / 5)} style={styles.columns}>
      {splits.map(({speedMps, figure}, index) => {
        const isFastest = index === speeds.indexOf(topSpeed);
        const column = {
          // Cubed, so that a few seconds' difference can be seen.
          height: px(Math.max(12, tallest * (speedMps / topSpeed) ** 3)),
          borderRadius: px(Math.min(20, slot / 4)),
          backgroundColor: isFastest ? colors.orange : colors.navy,
        };
        return (
          <Strip key={index} fill gap={10}>
            {splits.length <= MOST_LABELLED && (
              <Words
                size={Math.min(36, slot * 0.28)}
                color={isFastest ? 'rust' : 'navy'}
                style={styles.figure}>
                {figure}
              </Words>
            )}
            <View style={column} />
          </Strip>
        );
      })}
    </Strip>
  );
}

export function Splits() {
  const {splits, isTall} = useCanvas();
  return (
    <>
      <Wash colors={paints.paper} />
      <Page>
        <Masthead {...INKS} />
        <LeadStat size={isTall ? 280 : 200} {...INKS} />
        {splits.length > 1 ? (
          <Columns tallest={isTall ? 720 : 400} />
        ) : (
          <Motif color="navy" />
        )}
        <StatRow afterLead size={isTall ? 96 : 76} {...INKS} />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {alignItems: 'flex-end'},
  figure: {textAlign: 'center'},
});
