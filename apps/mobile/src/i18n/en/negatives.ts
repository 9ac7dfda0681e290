export const negatives = {
  title: "Darkroom",
  emptyTitle: "The Darkroom is empty",
  emptyMessage: "Shots you haven’t finished wait here as negatives.",
  negative: "Negative, {{date}}",
  formTitle: "New encounter",
  keep: "Keep in Darkroom",
  kept: "Waiting for you in the Darkroom",
  discard: "Discard photo",
  closeTitle: "Finish this later?",
  closeMessage: "The photo and what you’ve typed can wait in the Darkroom.",
};
