import type {Device} from '../../../src/device/Device';
import {createLocalBilling} from '../../billing/localBilling';
import {SERVER_URL} from '../devApi';
import type {Simulator} from '../simulator/Simulator';
import {chooseFiles, saveToDownloads} from './blobs';
import {browserFiles, captureView} from './files';
import {panelNotifications} from './notifications';
import {createRecordingDevice} from './recordingDevice';
import {browserViews} from './views';

/** `/?link=…` launches the app as a tapped link would, once. */
function takeLaunchLink(): string | null {
  const link = new URLSearchParams(window.location.search).get('link');
  window.history.replaceState(null, '', window.location.pathname);
  return link;
}

export function createBrowserDevice(simulator: Simulator): Device {
  const launchLink = takeLaunchLink();
  return {
    ...createRecordingDevice(simulator),
    views: browserViews,
    captureView,
    files: browserFiles(simulator),
    notifications: panelNotifications(simulator),
    billing: createLocalBilling(SERVER_URL),
    speech: {
      say(sentence) {
        simulator.report('speech', sentence);
        if (simulator.speedUp.get() === 1) {
          speechSynthesis.speak(new SpeechSynthesisUtterance(sentence));
        }
      },
      silence: () => speechSynthesis.cancel(),
    },
    links: {
      initial: async () => launchLink,
      onOpen: listener =>
        simulator.incomingLink.subscribe(link => link && listener(link.url)),
      openExternal: async url =>
        url.startsWith('stridekin://')
          ? simulator.openLink(url)
          : simulator.report('link', url),
    },
    photos: {
      async pick() {
        const [photo] = await chooseFiles({accept: 'image/*'});
        return photo ?? null;
      },
      saveToLibrary: saveToDownloads,
    },
    sharing: {
      shareFile: saveToDownloads,
      shareText: async text => simulator.report('share', text),
      async copyText(text) {
        simulator.report('share', text);
        await navigator.clipboard.writeText(text);
      },
    },
  };
}
