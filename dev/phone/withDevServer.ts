const DEV_SERVER_URL = 'http://localhost:4000';

/** A debug build that was given no address talks to `npm run dev`. */
export function withDevServer<Host extends {serverUrl: string}>(device: Host) {
  return {...device, serverUrl: device.serverUrl || DEV_SERVER_URL};
}
