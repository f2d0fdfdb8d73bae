import {
  LONGEST_SHARE_MS,
  POSITION_INTERVAL_MS,
  SOS_GIVE_UP_MS,
  SOS_RETRY_MS,
  STALE_AFTER_MS,
} from '../circle/limits';
import {NO_EMERGENCY_SERVICES} from '../circle/wording';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../clock';
import {
  DOCTOR_ADVICE,
  EMERGENCY_ADVICE,
  WARNING_SIGNS,
} from '../coach/referral';
import type {Policy} from './Policy';

export const LIMITS: Policy = {
  title: 'Health and SOS limits',
  summary:
    'Stridekin is not a doctor and not an emergency service. In danger, call your local emergency number first.',
  sections: [
    {
      heading: 'Guidance, not medical advice',
      points: [
        'Plans, readiness, tips and the coach are fitness guidance. They diagnose nothing and do not replace a doctor.',
        'Ask a doctor before you start if you are pregnant, injured or ill, or have a heart, lung, kidney or metabolic condition.',
        'The coach is an AI and can be wrong. Distances, paces, zones and race forecasts are estimates.',
      ],
    },
    {
      heading: 'When to stop',
      points: [
        `Stop and get medical help for any of these: ${Object.values(WARNING_SIGNS).join('; ')}.`,
        `${EMERGENCY_ADVICE} ${DOCTOR_ADVICE}`,
      ],
    },
    {
      heading: 'SOS',
      points: [
        `An SOS alerts your circle only. ${NO_EMERGENCY_SERVICES} It does not guarantee your safety.`,
        `It needs a connection. Without one, your phone tries every ${SOS_RETRY_MS / SECOND_MS} seconds for ${SOS_GIVE_UP_MS / MINUTE_MS} minutes, and tells you if it fails.`,
        'A member whose app is closed may get only the email, and may not see it in time. The SOS screen shows who has been reached.',
      ],
    },
    {
      heading: 'Live location and back-by timers',
      points: [
        `Sharing is best effort. Your position is sent every ${POSITION_INTERVAL_MS / SECOND_MS} seconds, shows as stale after ${STALE_AFTER_MS / MINUTE_MS} minutes, and stops after ${LONGEST_SHARE_MS / HOUR_MS} hours.`,
        'A flat battery, a weak signal or your phone’s battery saver can interrupt it.',
        'Once our server has your back-by timer, it alerts your circle even if your phone is dead. Ending the timer needs a connection too.',
      ],
    },
  ],
};
