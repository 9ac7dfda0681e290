import { backup } from "./backup";
import { capture } from "./capture";
import { categories } from "./categories";
import { collection } from "./collection";
import { common } from "./common";
import { errors } from "./errors";
import { map } from "./map";
import { negatives } from "./negatives";
import { places } from "./places";
import { profiles } from "./profiles";
import { search } from "./search";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { sightingForm } from "./sightingForm";
import { sightings } from "./sightings";
import { stickers } from "./stickers";
import { theme } from "./theme";
import { timeline } from "./timeline";

export const zh = {
  backup,
  capture,
  categories,
  collection,
  common,
  errors,
  map,
  negatives,
  places,
  profiles,
  search,
  settings,
  sharing,
  sightingForm,
  sightings,
  stickers,
  theme,
  timeline,
};
