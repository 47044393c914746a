/** Microsoft's Fluent Emoji (MIT), which stand in for product photos. */
export const SAMPLE_PICTURES = {
  bicycle: require("@lobehub/fluent-emoji-3d/assets/1f6b2.webp"),
  camera: require("@lobehub/fluent-emoji-3d/assets/1f4f7.webp"),
  console: require("@lobehub/fluent-emoji-3d/assets/1f3ae.webp"),
  guitar: require("@lobehub/fluent-emoji-3d/assets/1f3b8.webp"),
  headphones: require("@lobehub/fluent-emoji-3d/assets/1f3a7.webp"),
  laptop: require("@lobehub/fluent-emoji-3d/assets/1f4bb.webp"),
  printer: require("@lobehub/fluent-emoji-3d/assets/1f5a8-fe0f.webp"),
  smartphone: require("@lobehub/fluent-emoji-3d/assets/1f4f1.webp"),
  television: require("@lobehub/fluent-emoji-3d/assets/1f4fa.webp"),
  tent: require("@lobehub/fluent-emoji-3d/assets/26fa.webp"),
  toolbox: require("@lobehub/fluent-emoji-3d/assets/1f9f0.webp"),
  receipt: require("@lobehub/fluent-emoji-3d/assets/1f9fe.webp"),
  label: require("@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp"),
};
