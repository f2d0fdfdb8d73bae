import {
  REPORT_REASONS,
  type CoachMessage,
  type ReportReason,
} from '@stridekin/core/api/coach';
import {formatMoment} from '@stridekin/core/dateText';
import {StyleSheet} from 'react-native';
import {useReportReply} from '../../../api/coach';
import {AppText} from '../../../components/AppText';
import {Bubble} from '../../../components/chat/Bubble';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {space, TOUCH_SIZE} from '../../../theme';
import {ProposalRow} from './ProposalRow';
import {Referral} from './Referral';

const REASON_LABELS: Record<ReportReason, string> = {
  unsafe: 'It could harm someone',
  wrong: 'It is wrong or misleading',
  offensive: 'It is offensive',
};

function ReportButton({id, isReported}: CoachMessage) {
  const {showMenu} = useDialogs();
  const showNotice = useNotice();
  const report = useReportReply();
  const askWhy = () =>
    showMenu({
      title: 'Report this reply',
      message:
        'Our team will see the reply and your question, but not your name.',
      items: REPORT_REASONS.map(reason => ({
        label: REASON_LABELS[reason],
        async onPress() {
          await report(id, reason);
          showNotice('Thank you. The reply has been reported.');
        },
      })),
    });
  return (
    <Tappable disabled={isReported} onPress={askWhy} style={styles.report}>
      <Icon name="flag" size={11} color="muted" />
      <AppText variant="small">{isReported ? 'Reported' : 'Report'}</AppText>
    </Tappable>
  );
}

export function Reply({message}: {message: CoachMessage}) {
  const {timeZone} = useAthlete();
  const {text, proposal, createdAt} = message;
  if (message.isReferral) {
    return <Referral text={text} />;
  }
  return (
    <Bubble text={text}>
      {proposal && <ProposalRow proposal={proposal} />}
      <Inline style={styles.foot}>
        <AppText variant="small">
          {formatMoment(Date.parse(createdAt), timeZone)}
        </AppText>
        <ReportButton {...message} />
      </Inline>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  foot: {justifyContent: 'space-between', marginBottom: -space.m},
  report: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
