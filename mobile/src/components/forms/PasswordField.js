import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { colors, surfaces } from "../../constants/theme";
import Touchable from "../basics/Touchable";
import TextField from "./TextField";

export default function PasswordField({ isNew, ...fieldProps }) {
  const [isShown, setIsShown] = useState(false);
  const Icon = isShown ? EyeOff : Eye;

  return (
    <TextField
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <Touchable
          aria-label={isShown ? "Hide what is typed" : "Show what is typed"}
          onPress={() => setIsShown(!isShown)}
          style={surfaces.iconTarget}
        >
          <Icon color={fieldProps.isDark ? colors.onNightMuted : colors.secondary} size={20} />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}
