import Config from 'react-native-config';

/** The values of .env.phone, as the native build compiled them in. */
export const buildSettings = {
  serverUrl: (Config.SERVER_URL ?? '').trim().replace(/\/+$/, ''),
  hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
};
