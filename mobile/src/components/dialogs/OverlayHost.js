import { createContext, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import ToastHost from "../feedback/ToastHost";

export const OverlayContext = createContext(null);

// Draws every open Overlay above the navigator, as plain views, and the toasts above those. A native Modal would not
// do: iOS refuses to present one while another is closing, and it would cover the toasts.
export default function OverlayHost({ children }) {
  const [layers, setLayers] = useState(new Map());
  const host = useMemo(
    () => ({
      show: (id, content) => setLayers((open) => new Map(open).set(id, content)),
      hide: (id) => setLayers((open) => new Map([...open].filter(([otherId]) => otherId !== id)))
    }),
    []
  );

  return (
    <OverlayContext value={host}>
      {/* Not collapsable, or hiding it from screen readers would move the native screens to a new parent. */}
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View key={id} aria-hidden={index < layers.size - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
      <ToastHost isDialogOpen={layers.size > 0} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 }
});
