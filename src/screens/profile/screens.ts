import type {LocalFile} from '../../device/files';
import type {Screens} from '../../navigation/routes';
import {DeleteAccountScreen} from './account/DeleteAccountScreen';
import {ExportScreen} from './account/ExportScreen';
import {PdfExportScreen} from './pdf/PdfExportScreen';
import {PdfPreviewScreen} from './pdf/PdfPreviewScreen';
import {policyScreens} from './policies/screens';
import {DetailsScreen} from './settings/DetailsScreen';
import {SettingsScreen} from './settings/SettingsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Profile: undefined;
  }
  interface ScreenParams {
    PersonalDetails: undefined;
    Settings: undefined;
    PdfExport: undefined;
    PdfPreview: {title: string; file: LocalFile};
    DataExport: undefined;
    DeleteAccount: undefined;
  }
}

export const profileScreens: Screens = {
  PersonalDetails: {component: DetailsScreen},
  Settings: {component: SettingsScreen, link: 'settings'},
  PdfExport: {component: PdfExportScreen},
  PdfPreview: {component: PdfPreviewScreen},
  DataExport: {component: ExportScreen},
  DeleteAccount: {component: DeleteAccountScreen},
  ...policyScreens,
};
