import { useState } from "react";
import FollowUpDialog from "../calls/FollowUpDialog";
import MoveTaskDialog from "./MoveTaskDialog";
import RecountDialog from "./RecountDialog";
import { ShowTaskPromptContext } from "./useTaskActions";

// The questions that a task row asks. They live here, because a row can leave its list, or be reused for another
// task, while its question is still open.
export default function TaskPrompts({ children }) {
  const [prompt, setPrompt] = useState(null);
  const onClose = () => setPrompt(null);

  return (
    <ShowTaskPromptContext value={setPrompt}>
      {children}
      {prompt?.taskToMove && <MoveTaskDialog onClose={onClose} task={prompt.taskToMove} />}
      {prompt?.prospectToPlan && <FollowUpDialog onClose={onClose} prospect={prompt.prospectToPlan} />}
      {prompt?.tallyToRecount && <RecountDialog onClose={onClose} tally={prompt.tallyToRecount} />}
    </ShowTaskPromptContext>
  );
}
