import ExportDataScreen from "../../screens/transfer/ExportDataScreen";
import ImportProspectsScreen from "../../screens/transfer/ImportProspectsScreen";

export default [
  { name: "ImportProspects", component: ImportProspectsScreen, options: { title: "Import prospects" } },
  { name: "ExportData", component: ExportDataScreen, options: { title: "Export data" } }
];
