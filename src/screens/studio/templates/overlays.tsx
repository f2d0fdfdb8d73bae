import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';
import {useCanvas} from '../art/canvas';
import {INNER_WIDTH_PX, Page, Strip} from '../art/layout';
import {Brand, Masthead, Words, type Inks} from '../art/lettering';
import {Motif} from '../art/Motif';
import {LeadStat, StatRow} from '../art/stats';

const ON_PHOTO: Inks = {ink: 'white', accent: 'white'};
const ON_PAPER: Inks = {ink: 'navy', accent: 'muted'};

export function Headline() {
  const {isTall, px} = useCanvas();
  return (
    <Page>
      <Masthead {...ON_PHOTO} />
      <Strip fill />
      <Strip row style={styles.spread}>
        <LeadStat size={220} within={660} {...ON_PHOTO} />
        <View style={{width: px(250), height: px(250)}}>
          <Motif color="white" weight={9} />
        </View>
      </Strip>
      <View style={[styles.rule, {height: px(6)}]} />
      <StatRow afterLead size={isTall ? 88 : 72} {...ON_PHOTO} />
    </Page>
  );
}

export function Trace() {
  const {title, date, isTall} = useCanvas();
  return (
    <Page>
      <Brand ink="white" />
      <Strip fill pad={isTall ? 80 : 24}>
        <Motif color="white" weight={14} />
      </Strip>
      <StatRow center size={120} {...ON_PHOTO} />
      <Words size={34} color="white" numberOfLines={2} style={styles.caption}>
        {[title, date].filter(Boolean).join(' · ')}
      </Words>
    </Page>
  );
}

export function Ticket() {
  const {px} = useCanvas();
  return (
    <Page>
      <Strip fill />
      <Strip pad={40} gap={16} style={[styles.ticket, {borderRadius: px(36)}]}>
        <Masthead {...ON_PAPER} />
        <Strip row center gap={24}>
          <Strip fill>
            <StatRow size={88} within={INNER_WIDTH_PX - 230} {...ON_PAPER} />
          </Strip>
          <View style={{width: px(130), height: px(130)}}>
            <Motif color="orange" weight={7} />
          </View>
        </Strip>
      </Strip>
    </Page>
  );
}

const styles = StyleSheet.create({
  spread: {alignItems: 'flex-end', justifyContent: 'space-between'},
  rule: {backgroundColor: colors.orange},
  caption: {textAlign: 'center'},
  ticket: {backgroundColor: colors.white},
});
