import {Section} from '../parts';

export default function Watch() {
  return (
    <Section title="Wear OS companion">
      <p>
        <a href="/watch.html" target="watch">
          Open the watch
        </a>{' '}
        in a tab of its own, and enter its code here under Profile, Connections.
      </p>
    </Section>
  );
}
