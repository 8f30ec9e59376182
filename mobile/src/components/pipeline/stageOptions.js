// An archived stage is offered only while it is the chosen one.
export function stageOptions(stages, chosenId) {
  return stages
    .filter((stage) => !stage.archived || stage.id === chosenId)
    .map((stage) => ({ value: stage.id, label: stage.name }));
}
