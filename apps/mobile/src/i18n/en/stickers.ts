export const stickers = {
  title: "Sticker",
};
