import { useState } from "react";
import { toggled } from "../../utils/toggled";
import Button from "../basics/Button";
import ChoiceList from "./ChoiceList";
import Dialog from "./Dialog";

function SeveralChoices({ value, onDone, ...listProps }) {
  const [chosen, setChosen] = useState(value);
  const everyValue = listProps.options.map((option) => option.value);
  const hasAll = everyValue.every((each) => chosen.includes(each));

  return (
    <>
      <ChoiceList chosen={chosen} isMultiple onChoose={(choice) => setChosen(toggled(chosen, choice))} {...listProps} />
      {everyValue.length > 2 && (
        <Button
          label={hasAll ? "Select none" : "Select all"}
          onPress={() => setChosen(hasAll ? [] : everyValue)}
          variant="secondary"
        />
      )}
      <Button label="Done" onPress={() => onDone(chosen)} />
    </>
  );
}

export default function ChoiceDialog({ title, message, value, onChange, onClose, isMultiple, ...listProps }) {
  function onDone(choice) {
    onChange(choice);
    onClose();
  }

  return (
    <Dialog closeLabel="Cancel" message={message} onClose={onClose} scrolls={false} title={title}>
      {isMultiple ? (
        <SeveralChoices onDone={onDone} value={value} {...listProps} />
      ) : (
        <ChoiceList chosen={[value]} onChoose={onDone} {...listProps} />
      )}
    </Dialog>
  );
}
