import {APP_SIGN_IN_URL} from '@stridekin/core/api/auth';
import {DEMO_PEOPLE} from '../../../demo/people';
import {callDevServer} from '../../devApi';
import {Section, type SectionProps} from '../parts';

export default function Accounts({simulator}: SectionProps) {
  async function switchTo(email: string) {
    const {token} = await callDevServer<{token: string}>('/sign-in-link', {
      email,
    });
    simulator.token.set(null);
    simulator.isOnline.set(true);
    const link = `${APP_SIGN_IN_URL}?token=${token}`;
    window.location.search = String(new URLSearchParams({link}));
  }

  return (
    <Section title="Demo accounts">
      <div className="pairs">
        {Object.values(DEMO_PEOPLE).map(({email, displayName, about}) => (
          <button key={email} onClick={() => switchTo(email)}>
            <b>{displayName}</b>
            <small>{about}</small>
          </button>
        ))}
      </div>
      <p>
        This is {simulator.name}.{' '}
        <a href="/" target="_blank" rel="noopener">
          Another tab
        </a>{' '}
        is another phone.
      </p>
    </Section>
  );
}
