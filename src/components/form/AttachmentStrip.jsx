import { useState } from "react";
import { useWatch } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AttachmentTile, TILE_SIZE } from "@/components/attachment/AttachmentTile";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { WrappingRow } from "@/components/common/WrappingRow";
import { RADII, SPACING } from "@/constants/theme";
import { AttachmentEditSheet } from "./AttachmentEditSheet";

function TileLabel({ children }) {
  return (
    <AppText variant="labelMedium" color="primary" maxFontSizeMultiplier={1.4}>
      {children}
    </AppText>
  );
}

function SourceTile({ icon, label, ...touchableProps }) {
  const borderColor = useTheme().colors.primary;
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, styles.dashed, { borderColor }]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color="primary" />
      <TileLabel>{label}</TileLabel>
    </Touchable>
  );
}

function ProgressTile({ doneCount, totalCount }) {
  const { colors } = useTheme();
  const position = `${doneCount + 1} of ${totalCount}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Adding ${position}`}
      style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
    >
      <ActivityIndicator color={colors.primary} aria-hidden />
      <TileLabel>{position}</TileLabel>
    </View>
  );
}

export function AttachmentStrip({
  progress,
  addFromCamera,
  addFromLibrary,
  addFromFile,
  ...editProps
}) {
  const attachments = useWatch({ name: "attachments" });
  const [sheet, setSheet] = useState({ isVisible: false, editedIds: [], isNew: false });

  async function addAndAskKind(addAttachments) {
    const editedIds = await addAttachments();
    if (editedIds.length > 0) setSheet({ isVisible: true, editedIds, isNew: true });
  }

  const sources = [
    { icon: "camera-outline", label: "Camera", addAttachments: addFromCamera },
    { icon: "image-outline", label: "Library", addAttachments: addFromLibrary },
    { icon: "file-pdf-box", label: "File", addAttachments: addFromFile },
  ];

  return (
    <>
      <WrappingRow style={styles.strip}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            index={index}
            onPress={() => setSheet({ isVisible: true, editedIds: [attachment.id], isNew: false })}
          />
        ))}
        {progress && <ProgressTile {...progress} />}
        {sources.map(({ addAttachments, ...tileProps }) => (
          <SourceTile
            key={tileProps.label}
            disabled={progress !== null}
            onPress={() => addAndAskKind(addAttachments)}
            {...tileProps}
          />
        ))}
      </WrappingRow>
      <AttachmentEditSheet
        {...sheet}
        attachments={attachments}
        onChange={editProps.setAttachments}
        onRemove={editProps.removeAttachment}
        onClose={() => setSheet((current) => ({ ...current, isVisible: false }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { rowGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.button,
  },
  dashed: { borderWidth: 1.5, borderStyle: "dashed" },
});
