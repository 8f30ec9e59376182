import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import IconButton from "../basics/IconButton";
import SectionTitle from "../basics/SectionTitle";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

function MoveButtons({ entry, above, below, onMove }) {
  return (
    <>
      <IconButton
        disabled={!above}
        icon={ArrowUp}
        label={`Move ${entry.name} up`}
        onPress={() => onMove(entry, above)}
      />
      <IconButton
        disabled={!below}
        icon={ArrowDown}
        label={`Move ${entry.name} down`}
        onPress={() => onMove(entry, below)}
      />
    </>
  );
}

// A titled group of stages or activity types. Given `save(id, changes)`, which makes a thunk, it can be reordered.
export default function EntrySection({ title, entries, detailOf, onOpen, save }) {
  const [wantsToReorder, setWantsToReorder] = useState(false);
  const { run } = useAction();
  if (entries.length === 0) return null;

  const canReorder = Boolean(save) && entries.length > 1;
  const isReordering = canReorder && wantsToReorder;

  function onMove(entry, neighbour) {
    run(save(entry.id, { order: neighbour.order }));
  }

  return (
    <>
      <SectionTitle
        actionLabel={isReordering ? "Done" : "Reorder"}
        onAction={canReorder ? () => setWantsToReorder(!isReordering) : undefined}
        title={title}
      />
      <RowGroup>
        {entries.map((entry, index) => (
          <MenuRow
            key={entry.id}
            detail={detailOf?.(entry)}
            onPress={isReordering ? undefined : () => onOpen(entry)}
            title={entry.name}
            trailing={
              isReordering && (
                <MoveButtons above={entries[index - 1]} below={entries[index + 1]} entry={entry} onMove={onMove} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
