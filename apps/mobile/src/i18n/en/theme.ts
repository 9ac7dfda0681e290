export const theme = {
  title: "Theme",
  slotNames: { A: "Day {{slotNumber}}", B: "Night {{slotNumber}}" },
};
