import ProductionEditorScreen from "../../screens/pipeline/ProductionEditorScreen";
import ProductionListScreen from "../../screens/pipeline/ProductionListScreen";
import ProspectDetailScreen from "../../screens/pipeline/ProspectDetailScreen";
import ProspectEditorScreen from "../../screens/pipeline/ProspectEditorScreen";
import { editorOptions } from "./editorOptions";

export default [
  { name: "ProspectDetail", component: ProspectDetailScreen, options: { title: "Prospect" } },
  { name: "ProspectEditor", component: ProspectEditorScreen, options: editorOptions("prospect") },
  {
    name: "ProductionEditor",
    component: ProductionEditorScreen,
    options: ({ route }) => ({ title: route.params?.id ? "Edit sale" : "Record production" })
  },
  {
    name: "ProductionList",
    component: ProductionListScreen,
    options: ({ route }) => ({ title: route.params.title ?? "Production" })
  }
];
