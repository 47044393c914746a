import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";

/** Shows a placeholder when the file is missing or unreadable. `isLarge` adds an explanation. */
export function AttachmentImage({ filePath, contentFit = "cover", isLarge, style }) {
  const { fileSystem } = usePlatform();
  const backgroundColor = useTheme().colors.outlineVariant;
  // Holds the path and not a flag, because the list recycles this component for other rows.
  const [failedFilePath, setFailedFilePath] = useState(null);

  if (failedFilePath === filePath) {
    return (
      <View style={[styles.placeholder, { backgroundColor }, style]}>
        <Icon name="image-off-outline" size={isLarge ? 40 : 24} />
        {isLarge && <SecondaryText>This image is missing</SecondaryText>}
      </View>
    );
  }
  return (
    <Image
      testID="attachment-image"
      source={fileSystem.getImageSource(fileSystem.getDocumentUri(filePath))}
      recyclingKey={filePath}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted image.
      cachePolicy="memory"
      // The viewer zooms in, so it needs every pixel.
      allowDownscaling={contentFit === "cover"}
      accessibilityLabel=""
      style={style}
      onError={() => setFailedFilePath(filePath)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
