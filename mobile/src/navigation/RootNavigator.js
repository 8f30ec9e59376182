import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useSelector } from "react-redux";
import OverlayHost from "../components/dialogs/OverlayHost";
import { colors } from "../constants/theme";
import { selectSessionStatus } from "../store/session/sessionSlice";
import AppProviders from "./AppProviders";
import SignedInStack from "./SignedInStack";
import SignedOutStack from "./SignedOutStack";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.heading,
    border: colors.cardBorder
  }
};

export default function RootNavigator() {
  const status = useSelector(selectSessionStatus);
  const isSignedIn = status === "signedIn";

  // The splash screen stays until something is drawn, so a signed-in user never glimpses the sign-in screen.
  if (status === "starting") return null;

  // The key keeps a screen, a dialog or an Undo from outliving the sign-in that it belongs to.
  return (
    <AppProviders>
      <StatusBar style={isSignedIn ? "dark" : "light"} />
      <NavigationContainer key={status} theme={NAVIGATION_THEME}>
        <OverlayHost>{isSignedIn ? <SignedInStack /> : <SignedOutStack />}</OverlayHost>
      </NavigationContainer>
    </AppProviders>
  );
}
