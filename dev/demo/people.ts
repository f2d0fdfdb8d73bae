export const DEMO_PEOPLE = {
  ana: {
    displayName: 'Ana Moreno',
    email: 'ana@stridekin.test',
    tier: 'free',
    units: 'km',
    birthYear: 1992,
    about: 'Free · training for a 5K',
  },
  ben: {
    displayName: 'Ben Okafor',
    email: 'ben@stridekin.test',
    tier: 'pro',
    units: 'mi',
    birthYear: 1984,
    about: 'Pro · marathoner, in miles',
  },
  cleo: {
    displayName: 'Cleo Lindqvist',
    email: 'cleo@stridekin.test',
    tier: 'lite',
    units: 'km',
    birthYear: 1971,
    about: 'Lite · a daily walk habit',
  },
  rosa: {
    displayName: 'Rosa Moreno',
    email: 'rosa@stridekin.test',
    tier: 'free',
    units: 'km',
    birthYear: 1961,
    about: 'No goal · watches over Ana and Leo',
  },
} as const;

export type DemoName = keyof typeof DEMO_PEOPLE;
