import type { Icon } from "phosphor-react-native";
import { AirplaneIcon } from "phosphor-react-native/src/icons/Airplane";
import { BicycleIcon } from "phosphor-react-native/src/icons/Bicycle";
import { BirdIcon } from "phosphor-react-native/src/icons/Bird";
import { BowlFoodIcon } from "phosphor-react-native/src/icons/BowlFood";
import { BugBeetleIcon } from "phosphor-react-native/src/icons/BugBeetle";
import { ButterflyIcon } from "phosphor-react-native/src/icons/Butterfly";
import { CactusIcon } from "phosphor-react-native/src/icons/Cactus";
import { CatIcon } from "phosphor-react-native/src/icons/Cat";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { CowIcon } from "phosphor-react-native/src/icons/Cow";
import { DogIcon } from "phosphor-react-native/src/icons/Dog";
import { FishIcon } from "phosphor-react-native/src/icons/Fish";
import { FlowerIcon } from "phosphor-react-native/src/icons/Flower";
import { HorseIcon } from "phosphor-react-native/src/icons/Horse";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { LeafIcon } from "phosphor-react-native/src/icons/Leaf";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { MountainsIcon } from "phosphor-react-native/src/icons/Mountains";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { RabbitIcon } from "phosphor-react-native/src/icons/Rabbit";
import { RainbowIcon } from "phosphor-react-native/src/icons/Rainbow";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { TrainIcon } from "phosphor-react-native/src/icons/Train";
import { TreeIcon } from "phosphor-react-native/src/icons/Tree";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { getStableHue } from "../../ui/stableVariation";

/** Keyed by the stored `Category.icon`. */
export const CATEGORY_ICONS = {
  cat: CatIcon,
  dog: DogIcon,
  bird: BirdIcon,
  butterfly: ButterflyIcon,
  user: UserIcon,
  cloud: CloudIcon,
  rabbit: RabbitIcon,
  horse: HorseIcon,
  cow: CowIcon,
  fish: FishIcon,
  bugBeetle: BugBeetleIcon,
  pawPrint: PawPrintIcon,
  flower: FlowerIcon,
  tree: TreeIcon,
  leaf: LeafIcon,
  cactus: CactusIcon,
  mountains: MountainsIcon,
  moonStars: MoonStarsIcon,
  rainbow: RainbowIcon,
  coffee: CoffeeIcon,
  bowlFood: BowlFoodIcon,
  train: TrainIcon,
  airplane: AirplaneIcon,
  bicycle: BicycleIcon,
  house: HouseIcon,
  star: StarIcon,
};

const BUILT_IN_HUES: Record<string, number> = {
  cat: 62,
  dog: 138,
  bird: 205,
  insect: 100,
  person: 15,
  cloud: 262,
};

export function getCategoryAppearance({ id, icon }: { id: string; icon: string }): {
  CategoryIcon: Icon;
  hue: number;
} {
  const iconsByName: Record<string, Icon> = CATEGORY_ICONS;
  return {
    CategoryIcon: iconsByName[icon] ?? StarIcon,
    hue: BUILT_IN_HUES[id] ?? getStableHue(id),
  };
}
