import NotSavedScreen from "../../screens/trouble/NotSavedScreen";

export default [{ name: "NotSaved", component: NotSavedScreen, options: { title: "Not saved" } }];
