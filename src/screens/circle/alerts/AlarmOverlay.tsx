import type {Alert} from '@stridekin/core/api/alerts';
import {useEffect} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {
  useAlertAnswer,
  useAlertReport,
  useOpenAlerts,
} from '../../../api/alerts';
import {Ground} from '../../../components/Ground';
import {Screen} from '../../../components/Screen';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useObservable} from '../../../hooks/useObservable';
import {space} from '../../../theme';
import {AlertActions} from './AlertActions';
import {AlertDetails} from './AlertDetails';

function Alarm({alarm}: {alarm: Alert}) {
  const {notifier} = useCircleTasks();
  const {data: alert = alarm, error} = useAlertReport(alarm.id);
  const {answer} = useAlertAnswer(alarm);

  const isWithdrawn = error?.status === 404;
  useEffect(() => {
    Keyboard.dismiss();
    if (isWithdrawn) {
      notifier.dismissAlarm(alarm.id);
    }
  }, [alarm.id, isWithdrawn, notifier]);

  function close() {
    notifier.dismissAlarm(alarm.id);
    Promise.allSettled([answer(false)]);
  }

  const content = (
    <Ground>
      <View style={styles.topMargin} />
      <Screen footer={<AlertActions alert={alert} onClose={close} />}>
        <AlertDetails alert={alert} />
      </Screen>
    </Ground>
  );
  // iOS refuses a modal while another is open, and an alarm cannot wait.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Alert"
      onRequestClose={close}>
      {content}
    </Modal>
  );
}

/** Covers whatever is on screen with the newest alert that awaits an answer. */
export function AlarmOverlay() {
  const {notifier} = useCircleTasks();
  const [alarm] = useObservable(notifier.alarms);
  const openAlerts = useOpenAlerts();

  // An alert that arrived before a restart is not sent down the socket again.
  useEffect(() => {
    openAlerts
      ?.filter(alert => !alert.seen)
      .forEach(alert => notifier.raiseAlarm(alert));
  }, [notifier, openAlerts]);

  return alarm && <Alarm key={alarm.id} alarm={alarm} />;
}

const styles = StyleSheet.create({
  topMargin: {height: space.m},
});
