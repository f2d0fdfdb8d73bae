import {useAlertReport} from '../../../api/alerts';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {Dialler} from '../sos/Dialler';
import {AlertActions} from './AlertActions';
import {AlertDetails} from './AlertDetails';

export function AlertScreen({route}: ScreenProps<'Alert'>) {
  const report = useAlertReport(route.params.id);
  return (
    <Screen
      title="Alert"
      footer={report.data ? <AlertActions alert={report.data} /> : <Dialler />}>
      <Loaded query={report}>{alert => <AlertDetails alert={alert} />}</Loaded>
    </Screen>
  );
}
