export function editorOptions(noun) {
  return ({ route }) => ({ title: `${route.params?.id ? "Edit" : "New"} ${noun}` });
}
