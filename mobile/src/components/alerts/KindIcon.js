import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Sunrise from "lucide-react-native/icons/sunrise";
import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";

const LOOKS = {
  reminder: { Icon: AlarmClock, tone: tones.accent },
  summary: { Icon: Sunrise, tone: tones.warning },
  assigned: { Icon: ClipboardList, tone: tones.info },
  achieved: { Icon: Trophy, tone: tones.success }
};

export default function KindIcon({ kind }) {
  const { Icon, tone } = LOOKS[kind] ?? { Icon: Bell, tone: tones.neutral };

  return (
    <View style={[styles.tile, { backgroundColor: tone.fill, borderColor: tone.border }]}>
      <Icon color={tone.text} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderWidth: 1,
    borderRadius: radii.control
  }
});
