import { useState } from "react";
import DropdownChip from "../../components/basics/DropdownChip";
import SegmentedSwitch from "../../components/basics/SegmentedSwitch";
import GoalList from "../../components/goals/GoalList";
import FilterRow from "../../components/layout/FilterRow";
import PinnedBar from "../../components/layout/PinnedBar";
import TabPage from "../../components/layout/TabPage";
import { useOwnerChoice } from "../../hooks/useOwnerChoice";
import { useViewedUser } from "../../hooks/useViewedUser";

const SHELVES = [
  { value: "running", label: "Running" },
  { value: "ended", label: "Ended" },
  { value: "archived", label: "Archived" }
];

export default function GoalsScreen() {
  const { isReadOnly } = useViewedUser();
  const { whose, chooser } = useOwnerChoice("goals");
  const [shelf, setShelf] = useState("running");

  // The list's key starts it at the top again for each new choice.
  return (
    <TabPage title="Goals">
      <PinnedBar>
        <SegmentedSwitch onChange={setShelf} options={SHELVES} value={shelf} />
        {chooser && (
          <FilterRow>
            <DropdownChip {...chooser} />
          </FilterRow>
        )}
      </PinnedBar>
      <GoalList key={`${chooser?.value} ${shelf}`} isReadOnly={isReadOnly} shelf={shelf} whose={whose} />
    </TabPage>
  );
}
