import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {Sharing} from '../files';

export const sharing: Sharing = {
  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async copyText(text) {
    Clipboard.setString(text);
  },
};
