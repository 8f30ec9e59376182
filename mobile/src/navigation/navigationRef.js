import { createNavigationContainerRef } from "@react-navigation/native";

// For opening a screen from outside React, as when a notification is tapped.
export const navigationRef = createNavigationContainerRef();
