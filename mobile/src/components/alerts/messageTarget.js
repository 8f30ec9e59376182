// What a notification opens, as the arguments of navigation.navigate. Null when it is about nothing in particular.
export function messageTarget({ kind, recordId }) {
  if (recordId) return [kind === "achieved" ? "GoalDetail" : "TaskDetail", { id: recordId }];
  // Going back to the tabs, rather than stacking a second set of them.
  if (kind === "summary") return ["Tabs", { screen: "Home" }, { pop: true }];
  if (kind === "assigned") return ["Tabs", { screen: "Tasks" }, { pop: true }];
  return null;
}
