import type {Proposal} from '@stridekin/core/api/coach';
import {describeProposal, standingOf} from '@stridekin/core/coach/proposals';
import {editWarnings} from '@stridekin/core/plan/edits';
import {StyleSheet, View} from 'react-native';
import {usePlan} from '../../../api/plan';
import {usePlanWrites} from '../../../api/planWrites';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Pill} from '../../../components/Pill';
import {useToday} from '../../../hooks/useTime';
import {rowSurface, space} from '../../../theme';

const ICONS: Record<Proposal['type'], IconName> = {
  swap: 'exchange-alt',
  skip: 'forward',
  ease: 'feather-alt',
};

/** Checked against the plan as it is now, which may have changed since the reply. */
export function ProposalRow({proposal}: {proposal: Proposal}) {
  const plan = usePlan().data;
  const today = useToday();
  const {edit} = usePlanWrites();
  const standing = plan && standingOf(proposal, plan, today);
  const warnings =
    plan && standing === 'open' ? editWarnings(plan, proposal, today) : [];
  const label = describeProposal(proposal);
  return (
    <View aria-live="polite" style={styles.row}>
      <Inline>
        <Icon name={ICONS[proposal.type]} size={16} />
        <AppText variant="label" fill>
          {label}
        </AppText>
        {standing === 'open' && (
          <Button
            label="Apply"
            spokenLabel={`Apply: ${label}`}
            onPress={() => edit(proposal)}
          />
        )}
        {standing === 'applied' && (
          <Pill label="Applied" icon="check" color="paleGreen" />
        )}
        {standing === 'outdated' && <Pill label="Expired" color="track" />}
      </Inline>
      {warnings.length > 0 && (
        <AppText variant="small">{warnings.join(' ')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {...rowSurface, marginTop: space.s, padding: space.s, gap: space.xs},
});
