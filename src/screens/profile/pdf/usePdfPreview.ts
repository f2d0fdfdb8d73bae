import {useNavigation} from '@react-navigation/native';
import {
  getPlanPdf,
  getReportPdf,
  PLAN_PDF_NAME,
  REPORT_PDF_NAME,
  type ReportPeriod,
} from '@stridekin/core/api/pdf';
import {useDownload} from '../../../api/useDownload';
import type {LocalFile} from '../../../device/files';

/** Has the server build a PDF, and opens it. */
export function usePdfPreview() {
  const navigation = useNavigation();
  const download = useDownload();

  function show(title: string, file: LocalFile) {
    // The athlete may have left while it was being built.
    if (navigation.isFocused()) {
      navigation.navigate('PdfPreview', {title, file});
    }
  }

  return {
    openPlan: async () =>
      show('Training plan', await download(getPlanPdf, {}, PLAN_PDF_NAME)),
    openReport: async (query: ReportPeriod) =>
      show(
        'Training report',
        await download(getReportPdf, {query}, REPORT_PDF_NAME),
      ),
  };
}
