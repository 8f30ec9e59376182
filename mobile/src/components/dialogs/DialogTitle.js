import { useEffect, useRef } from "react";
import { Text } from "react-native";
import { textStyles } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";

// A screen reader passes over a view that is still fading in.
const FADED_IN_MS = 250;

// A dialog is no window of its own, so a screen reader has to be led to it.
export default function DialogTitle({ title }) {
  const { screenReader } = useDevice();
  const heading = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => heading.current && screenReader.focus(heading.current), FADED_IN_MS);
    return () => clearTimeout(timer);
  }, [screenReader, title]);

  return (
    <Text ref={heading} accessible role="heading" style={textStyles.section}>
      {title}
    </Text>
  );
}
