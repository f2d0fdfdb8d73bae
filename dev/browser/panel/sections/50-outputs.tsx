import {capitalise} from '@stridekin/core/text';
import type {SystemNotification} from '../../../../src/device/notifications';
import {useObservable} from '../../../../src/hooks/useObservable';
import {Section, type SectionProps} from '../parts';

export default function Outputs({simulator}: SectionProps) {
  const notifications = useObservable(simulator.notifications);
  const outputs = useObservable(simulator.outputs);
  const background = useObservable(simulator.background);

  function tap(tapped: SystemNotification) {
    simulator.notifications.set(notifications.filter(each => each !== tapped));
    if (tapped.link) {
      simulator.openLink(tapped.link);
    }
  }

  return (
    <Section title="Notifications, voice and vibration">
      <p>Background service: {background?.title ?? 'stopped'}</p>
      <div className="scroller" tabIndex={0}>
        {notifications.map(notification => (
          <button key={notification.id} onClick={() => tap(notification)}>
            <b>{notification.title}</b>
            <small>{notification.body}</small>
          </button>
        ))}
        {outputs.map(({id, kind, text}) => (
          <p key={id}>
            <b>{capitalise(kind)}</b> {text}
          </p>
        ))}
      </div>
    </Section>
  );
}
