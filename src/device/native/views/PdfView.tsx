import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../../../theme';
import type {PdfViewProps} from '../../views';

export function PdfView({uri, onError}: PdfViewProps) {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1, backgroundColor: colors.track},
});
