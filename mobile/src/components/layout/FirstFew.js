import { numberText } from "@fieldpace/rules/money";
import { useState } from "react";
import Button from "../basics/Button";

// A firm can have thousands of goals in a quarter, and these rows are not recycled as a list's are.
const MORE_AT_A_TIME = 30;

// The first rows of a long list inside a scrolling page, and a button for more. `noun` is for a screen reader.
export default function FirstFew({ items, count = 5, noun, children: renderRows }) {
  const [wantedCount, setWantedCount] = useState(count);
  // The button would take as much room as one last row.
  const shownCount = items.length === wantedCount + 1 ? items.length : wantedCount;
  const hiddenCount = items.length - shownCount;
  const label = hiddenCount > MORE_AT_A_TIME ? `Show ${MORE_AT_A_TIME} more` : `Show all ${numberText(items.length)}`;

  return (
    <>
      {renderRows(items.slice(0, shownCount))}
      {hiddenCount > 0 && (
        <Button
          aria-label={`${label} ${noun}`}
          label={label}
          onPress={() => setWantedCount(shownCount + MORE_AT_A_TIME)}
          variant="link"
        />
      )}
    </>
  );
}
