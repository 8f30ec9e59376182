import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { colors, surfaces, tones } from "../../constants/theme";
import Touchable from "../basics/Touchable";
import RowText from "./RowText";

// A row that can be pressed shows a chevron, unless `isAction` says that it acts at once and opens nothing.
export default function MenuRow({ title, detail, icon: Icon, leading, trailing, tone, isAction, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const color = tone && tones[tone].text;
  // Beside a badge, a long name would make a tall, narrow column, and a tap leads to the whole of it.
  const mostLines = isPressable && trailing ? 2 : undefined;

  return (
    <Container style={surfaces.row} {...containerProps}>
      {Icon && <Icon color={color ?? colors.accent} size={20} />}
      {leading}
      <RowText detail={detail} numberOfLines={mostLines} title={title} titleStyle={color && { color }} />
      {trailing}
      {isPressable && !isAction && <ChevronRight color={colors.secondary} size={18} />}
    </Container>
  );
}
