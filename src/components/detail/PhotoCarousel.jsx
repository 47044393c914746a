import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AttachmentImage } from "@/components/attachment/AttachmentImage";
import { Touchable } from "@/components/button/Touchable";
import { getCategoryIconName } from "@/components/category/CategoryIcon";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { CONTENT_COLUMN, RADII, SPACING } from "@/constants/theme";
import { getCarouselAttachments } from "@/utils/attachments";

const IMAGE_ASPECT_RATIO = 16 / 10;
const MAX_DOT_COUNT = 10;

function PageIndicator({ pageCount, pageIndex }) {
  const { colors } = useTheme();
  if (pageCount > MAX_DOT_COUNT) {
    return (
      <AppText variant="labelMedium" color="primary" allowFontScaling={false}>
        {pageIndex + 1} of {pageCount}
      </AppText>
    );
  }
  return Array.from({ length: pageCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.dot,
        { backgroundColor: colors.primary },
        index === pageIndex && styles.activeDot,
      ]}
    />
  ));
}

function ImagePager({ images, onOpen }) {
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View style={CONTENT_COLUMN} onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={images}
        extraData={pageWidth}
        style={styles.pager}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
        renderItem={({ item: image, index }) => (
          <Touchable
            aria-label={`View image ${index + 1} of ${images.length}`}
            style={[styles.page, { width: pageWidth }]}
            onPress={() => onOpen(image)}
          >
            <AttachmentImage filePath={image.filePath} isLarge style={styles.image} />
          </Touchable>
        )}
      />
      <View style={styles.indicator}>
        {images.length > 1 && <PageIndicator pageCount={images.length} pageIndex={pageIndex} />}
      </View>
    </View>
  );
}

export function PhotoCarousel({ item, onOpen }) {
  const backgroundColor = useTheme().colors.primaryContainer;
  const images = getCarouselAttachments(item.attachments);
  return (
    <View style={{ backgroundColor }}>
      {images.length > 0 ? (
        <ImagePager images={images} onOpen={onOpen} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name={getCategoryIconName(item.category)} size={72} color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { width: "100%", aspectRatio: IMAGE_ASPECT_RATIO, flexGrow: 0 },
  page: { aspectRatio: IMAGE_ASPECT_RATIO, paddingHorizontal: SPACING.lg },
  image: { flex: 1, borderRadius: RADII.card },
  indicator: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    height: SPACING.xl,
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.35 },
  activeDot: { width: 18, opacity: 1 },
  placeholder: { alignItems: "center", paddingBottom: 36 },
});
