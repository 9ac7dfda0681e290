import type { LocationDraft, Negative, Sighting } from "@oftmet/domain";
import type { ReactNode } from "react";

interface LocationCardProps {
  /** The row whose location `value` modifies. */
  source: { kind: "negative"; negative: Negative } | { kind: "sighting"; sighting: Sighting };
  value: LocationDraft;
  onChange: (value: LocationDraft) => void;
}

// TODO: build this component.
export function LocationCard(_props: LocationCardProps): ReactNode {
  return null;
}
