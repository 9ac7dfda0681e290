export const search = {
  placeholder: "Search your journal",
  promptTitle: "Who are you looking for?",
  promptMessage: "Find a name, a place, a kind or a few words from a note, in English or Chinese.",
  noMatchesMessage: "Try a shorter word or another spelling.",
  profiles: "Friends",
  options: "Kinds",
  places: "Places",
  sightings: "Notes",
  showAll: "Show all",
  truncated: "These are the first {{matchCount}}. Type more to narrow them down.",
};
