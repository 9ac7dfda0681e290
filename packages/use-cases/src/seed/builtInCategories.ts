import type { Category, FieldDef } from "@oftmet/domain";

export type NamePair = [english: string, chinese: string];

export interface FieldSeed {
  name: NamePair;
  type: FieldDef["type"];
  isSetField?: boolean;
  options?: NamePair[];
  /** The name of a milestone that unlocks when this field is first true. */
  milestoneName?: NamePair;
}

export interface CategorySeed {
  name: NamePair;
  mode: Category["mode"];
  icon: string;
  fields: FieldSeed[];
}

/** Every bond category starts with these. */
export const MEET_COUNT_MILESTONES: { name: NamePair; threshold: number }[] = [
  { name: ["First meeting", "初次见面"], threshold: 1 },
  { name: ["Regulars", "熟面孔"], threshold: 10 },
  { name: ["Old friends", "老朋友"], threshold: 50 },
];

export const BUILT_IN_CATEGORIES: CategorySeed[] = [
  {
    name: ["Cat", "猫"],
    mode: "bond",
    icon: "cat",
    fields: [
      { name: ["Fed", "喂过了"], type: "bool", milestoneName: ["First fed", "第一次投喂"] },
      {
        name: ["Coat", "花色"],
        type: "select",
        options: [
          ["Tabby", "狸花"],
          ["Orange", "橘色"],
          ["Black", "黑色"],
          ["White", "白色"],
          ["Grey", "灰色"],
          ["Black and white", "奶牛"],
          ["Calico", "三花"],
          ["Tortoiseshell", "玳瑁"],
        ],
      },
    ],
  },
  {
    name: ["Dog", "狗"],
    mode: "bond",
    icon: "dog",
    fields: [
      { name: ["Petted", "摸到了"], type: "bool", milestoneName: ["First pat", "第一次摸头"] },
      {
        name: ["Size", "体型"],
        type: "select",
        options: [
          ["Small", "小型"],
          ["Medium", "中型"],
          ["Large", "大型"],
        ],
      },
      { name: ["Breed", "品种"], type: "text" },
    ],
  },
  {
    name: ["Bird", "鸟"],
    mode: "box",
    icon: "bird",
    fields: [
      {
        name: ["Kind", "种类"],
        type: "select",
        isSetField: true,
        options: [
          ["Kingfisher", "翠鸟"],
          ["Sparrow", "麻雀"],
          ["Robin", "知更鸟"],
          ["Magpie", "喜鹊"],
          ["Heron", "鹭"],
          ["Owl", "猫头鹰"],
          ["Parrot", "鹦鹉"],
          ["Swallow", "燕子"],
          ["Pigeon", "鸽子"],
          ["Duck", "野鸭"],
          ["Gull", "鸥"],
          ["Crow", "乌鸦"],
        ],
      },
      { name: ["How many", "数量"], type: "number" },
      { name: ["Singing", "听到鸣叫"], type: "bool" },
    ],
  },
  {
    name: ["Insect", "昆虫"],
    mode: "box",
    icon: "butterfly",
    fields: [
      {
        name: ["Kind", "种类"],
        type: "select",
        isSetField: true,
        options: [
          ["Butterfly", "蝴蝶"],
          ["Bee", "蜜蜂"],
          ["Dragonfly", "蜻蜓"],
          ["Ladybird", "瓢虫"],
          ["Ant", "蚂蚁"],
          ["Moth", "飞蛾"],
          ["Beetle", "甲虫"],
          ["Grasshopper", "蚱蜢"],
          ["Cicada", "蝉"],
          ["Mantis", "螳螂"],
          ["Cricket", "蟋蟀"],
          ["Firefly", "萤火虫"],
        ],
      },
      { name: ["How many", "数量"], type: "number" },
    ],
  },
  {
    name: ["Person", "人"],
    mode: "bond",
    icon: "user",
    fields: [
      { name: ["Chatted", "聊了天"], type: "bool", milestoneName: ["First chat", "第一次聊天"] },
      { name: ["Occasion", "场合"], type: "text" },
    ],
  },
  {
    name: ["Cloud", "云"],
    mode: "box",
    icon: "cloud",
    fields: [
      {
        name: ["Genus", "云属"],
        type: "select",
        isSetField: true,
        options: [
          ["Cirrus", "卷云"],
          ["Cirrocumulus", "卷积云"],
          ["Cirrostratus", "卷层云"],
          ["Altocumulus", "高积云"],
          ["Altostratus", "高层云"],
          ["Nimbostratus", "雨层云"],
          ["Stratocumulus", "层积云"],
          ["Stratus", "层云"],
          ["Cumulus", "积云"],
          ["Cumulonimbus", "积雨云"],
        ],
      },
      { name: ["Looks like", "像什么"], type: "text" },
    ],
  },
];
