import {
  createContext,
  type ReactNode,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "../services/useRequiredContext";
import { useHardwareBackPress } from "./useHardwareBackPress";

type OverlaySetter = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<OverlaySetter | null>(null);

/** Stacks overlays above `children`. Unlike native modals, they can open while another one closes. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [contentById, setContentById] = useState(new Map<string, ReactNode>());
  const setOverlay = useCallback<OverlaySetter>((id, content) => {
    setContentById((current) => {
      const next = new Map(current).set(id, content);
      if (content === null) next.delete(id);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} aria-hidden={contentById.size > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {[...contentById].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < contentById.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/**
 * Renders `children` over the whole window, outside their screen's contexts.
 * Android's back button calls `onClose`.
 */
export function Overlay({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const id = useId();
  const setOverlay = useRequiredContext(OverlayContext, "OverlayProvider");

  useLayoutEffect(() => setOverlay(id, children), [id, children, setOverlay]);
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);
  useHardwareBackPress(true, onClose);

  return null;
}
