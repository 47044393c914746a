import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { AttachmentImage } from "@/components/attachment/AttachmentImage";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { ColumnRow } from "@/components/common/ColumnRow";
import { ItemLoader } from "@/components/item/ItemLoader";
import { MediaScreen } from "@/components/layout/MediaScreen";
import { ATTACHMENT_KIND_LABELS } from "@/constants/item";
import { useAttachmentActions } from "@/hooks/useAttachmentActions";
import { getImageAttachments } from "@/utils/attachments";

const MAX_ZOOM_SCALE = 5;

function ZoomableGallery({ images, ...galleryProps }) {
  const [size, setSize] = useState(null);

  function renderImage({ filePath, width, height }) {
    const style = fitContainer(width / height || 1, size);
    return <AttachmentImage filePath={filePath} contentFit="contain" isLarge style={style} />;
  }

  return (
    <View style={styles.gallery} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && (
        <Gallery
          data={images}
          keyExtractor={(image) => image.id}
          renderItem={renderImage}
          maxScale={MAX_ZOOM_SCALE}
          windowSize={3}
          {...galleryProps}
        />
      )}
    </View>
  );
}

function ImageViewer({ images, initialId, navigation }) {
  const galleryRef = useRef(null);
  const { shareAttachment, confirmDelete } = useAttachmentActions();
  const [requestedIndex, setRequestedIndex] = useState(() =>
    Math.max(
      0,
      images.findIndex(({ id }) => id === initialId),
    ),
  );
  // Deleting the last image leaves the requested index past the end.
  const index = Math.min(requestedIndex, images.length - 1);
  const image = images[index];
  if (!image) return <MediaScreen />;

  function showImage(nextIndex) {
    setRequestedIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  const deleteImage = () => confirmDelete(image, () => images.length === 1 && navigation.goBack());
  const renderArrow = (icon, label, nextIndex) => (
    <IconButton
      icon={icon}
      label={label}
      variant="media"
      disabled={!images[nextIndex]}
      onPress={() => showImage(nextIndex)}
    />
  );

  return (
    <MediaScreen
      title={`${ATTACHMENT_KIND_LABELS[image.kind]} · ${index + 1} of ${images.length}`}
      headerAction={
        images.length > 1 && (
          <>
            {renderArrow("chevron-left", "Previous image", index - 1)}
            {renderArrow("chevron-right", "Next image", index + 1)}
          </>
        )
      }
      footer={
        <ColumnRow minWidth={136}>
          <Button label="Delete image" variant="media" onPress={deleteImage} />
          <Button
            label="Share"
            icon="share-variant-outline"
            onPress={() => shareAttachment(image)}
          />
        </ColumnRow>
      }
    >
      <ZoomableGallery
        key={images.length}
        ref={galleryRef}
        images={images}
        initialIndex={index}
        onIndexChange={setRequestedIndex}
      />
    </MediaScreen>
  );
}

export function ImageViewerScreen({ route, navigation }) {
  const { itemId, attachmentId } = route.params;
  return (
    <ItemLoader itemId={itemId}>
      {(item) => (
        <ImageViewer
          images={getImageAttachments(item.attachments)}
          initialId={attachmentId}
          navigation={navigation}
        />
      )}
    </ItemLoader>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
});
