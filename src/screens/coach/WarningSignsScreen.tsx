import {
  DOCTOR_ADVICE,
  EMERGENCY_ADVICE,
  WARNING_SIGNS,
} from '@stridekin/core/coach/referral';
import {capitalise} from '@stridekin/core/text';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Dialler} from '../circle/sos/Dialler';
import {Points} from './Points';

export function WarningSignsScreen() {
  return (
    <Screen title="When to stop" footer={<Dialler />}>
      <Card title="Stop and get medical help for">
        <Points items={Object.values(WARNING_SIGNS).map(capitalise)} />
      </Card>
      <Banner tone="warning" message={`${EMERGENCY_ADVICE} ${DOCTOR_ADVICE}`} />
      <AppText variant="caption">
        The coach gives fitness guidance. It cannot diagnose anything, and does
        not replace a doctor.
      </AppText>
    </Screen>
  );
}
