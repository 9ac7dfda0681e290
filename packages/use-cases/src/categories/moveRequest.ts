import type { MoveDirection } from "@oftmet/domain";

export interface MoveRequest {
  id: string;
  direction: MoveDirection;
}
