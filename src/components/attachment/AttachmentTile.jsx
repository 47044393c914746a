import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ATTACHMENT_KIND_LABELS } from "@/constants/item";
import { RADII, SPACING } from "@/constants/theme";
import { isPdfAttachment } from "@/utils/attachments";
import { AttachmentImage } from "./AttachmentImage";

export const TILE_SIZE = 77;

export function AttachmentTile({ attachment, index, onPress }) {
  const { colors } = useTheme();
  const kindLabel = ATTACHMENT_KIND_LABELS[attachment.kind];
  return (
    <Touchable
      aria-label={[`Attachment ${index + 1}`, kindLabel, attachment.fileName]
        .filter(Boolean)
        .join(", ")}
      style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
      onPress={onPress}
    >
      {isPdfAttachment(attachment) ? (
        <View style={styles.document}>
          <Icon name="file-pdf-box" size={28} color="primary" />
          <AppText variant="labelSmall" color="primary" numberOfLines={1} allowFontScaling={false}>
            {attachment.fileName}
          </AppText>
        </View>
      ) : (
        <AttachmentImage filePath={attachment.filePath} style={StyleSheet.absoluteFill} />
      )}
      <AppText
        variant="labelMedium"
        color="onMedia"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.kind, { backgroundColor: colors.mediaScrim }]}
      >
        {kindLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: "flex-end",
    borderRadius: RADII.button,
    overflow: "hidden",
  },
  document: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
  kind: { paddingVertical: 2, textAlign: "center" },
});
