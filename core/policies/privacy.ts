import type {Policy} from './Policy';

export const PRIVACY: Policy = {
  title: 'Privacy',
  summary:
    'Your training is private until you share it. Nothing is sold, and no ad network or analytics service is built in.',
  sections: [
    {
      heading: 'What our server stores',
      points: [
        'Your email address, name and settings, with your year of birth and maximum heart rate if you give them.',
        'Your workouts, with their routes, heart rate and notes, and the names of files that you import.',
        'Your goals, plans, race results and check-ins, with any injury that you report, and your chat with the coach.',
        'Your circle, its invites, messages, alerts and back-by timers.',
        'Your stories, photos, likes, follows, blocks, reports and events.',
        'When you signed in and were last online, and the name of a watch that you pair.',
        'Your subscription’s tier, dates and store reference. We never see your card.',
      ],
    },
    {
      heading: 'Who sees your location',
      points: [
        'Your circle sees your exact position while you share it, when you send an SOS, and when a back-by timer runs out. Followers never do.',
        'While you share, only your newest position is kept. Stopping erases it.',
        'Stories and share cards hide at least 200 m around the start and end of a route, unless you switch that off for one card.',
        'Photos are stored without the place and time that a camera writes into them.',
      ],
    },
    {
      heading: 'Who sees the rest',
      points: [
        'Anyone with an account can find your name by searching. People whom you invite to your circle also see your email address.',
        'People whose circle you join see when you were last online.',
        'Your circle and the followers you approve see your stories. A story never carries your notes or heart rate.',
        'People who can open an event that you have joined see your name, your total and your best day in it.',
        'We read a story when it is reported, and a coach reply, with its question, when you report it.',
      ],
    },
    {
      heading: 'The coach',
      points: [
        'Your questions go to a language model that we run, with your goal, plan, readiness, any injury and your workout figures.',
        'We do not add your name, email address, titles, notes or positions.',
      ],
    },
    {
      heading: 'Other companies',
      points: [
        'Apple or Google draws the maps, and so learns which area is on screen. They also take subscription payments.',
        'If the app crashes, Firebase Crashlytics gets the kind of error, where in the code it happened and details of the device, but no route or health data.',
        'Sign-in links, invites and alerts travel through mail providers. An alert’s email includes your position.',
      ],
    },
    {
      heading: 'How long it is kept',
      points: [
        'Circle messages, alerts and timers are removed after 90 days. The rest stays until you delete it, locked history included.',
        'A deleted workout leaves its type, start, length and the ids that it arrived with, so that an import cannot bring it back.',
        'Deleting your account hides everything at once. Your records are then removed, usually in minutes and always within 30 days.',
        'The store’s record of a subscription stays until that subscription runs out, so that a refunded receipt cannot be used again. It holds no name, email address or account id.',
      ],
    },
    {
      heading: 'You are in control',
      points: [
        'In Profile you can export all your data or delete your account, on every tier.',
        'This phone keeps a copy of what you have opened, so that the app works offline. Signing out removes that copy; changes that have not synced wait for your next sign-in.',
      ],
    },
  ],
};
