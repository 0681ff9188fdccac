export { DataExportScreen as default } from '@/modules/dataExport/screens/DataExportScreen';
