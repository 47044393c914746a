import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button/Button";
import { Card } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { AppText } from "@/components/common/AppText";
import { Notice } from "@/components/common/Notice";
import { ProductDataCredit } from "@/components/common/ProductDataCredit";
import { AttachmentsSection } from "@/components/detail/AttachmentsSection";
import { DetailHeader } from "@/components/detail/DetailHeader";
import { FactSections } from "@/components/detail/FactSections";
import { IdentifiersSection } from "@/components/detail/IdentifiersSection";
import { PhotoCarousel } from "@/components/detail/PhotoCarousel";
import { WarrantySection } from "@/components/detail/WarrantySection";
import { ItemLoader } from "@/components/item/ItemLoader";
import { Screen } from "@/components/layout/Screen";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { useItemActions } from "@/hooks/useItemActions";
import { formatBrandAndModel, formatOwnershipStatus } from "@/utils/text";

function ItemDetail({ item, navigation }) {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const { formatDate } = useFormatters();
  const actions = useItemActions(item);
  const subtitle = formatBrandAndModel(item);
  const openImage = ({ id }) =>
    navigation.navigate("ImageViewer", { itemId: item.id, attachmentId: id });

  return (
    <Screen background="primaryContainer">
      <DetailHeader item={item} actions={actions} />
      <ScrollView style={{ backgroundColor }} contentContainerStyle={{ paddingBottom }}>
        <PhotoCarousel item={item} onOpen={openImage} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="headlineSmall" role="heading" selectable>
              {item.name}
            </AppText>
            {subtitle !== "" && <AppText color="onSurfaceVariant">{subtitle}</AppText>}
          </View>
          {item.ownershipStatus !== "owned" && (
            <Notice text={formatOwnershipStatus(item, formatDate)} />
          )}
          <IdentifiersSection
            item={item}
            onReadOut={() => navigation.navigate("ReadOut", { itemId: item.id })}
          />
          <WarrantySection item={item} />
          <FactSections item={item} />
          {item.notes && (
            <Section title="Notes">
              <Card style={styles.notes}>
                <AppText selectable>{item.notes}</AppText>
              </Card>
            </Section>
          )}
          {item.attachments.length > 0 && (
            <AttachmentsSection attachments={item.attachments} onOpenImage={openImage} />
          )}
          {item.lookupSource === "lookup" && <ProductDataCredit />}
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="dangerText"
            onPress={actions.confirmDelete}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

export function ItemDetailScreen({ route, navigation }) {
  return (
    <ItemLoader itemId={route.params.itemId}>
      {(item) => <ItemDetail item={item} navigation={navigation} />}
    </ItemLoader>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SPACING.lg, gap: SPACING.lg },
  heading: { paddingHorizontal: SPACING.xs, gap: 2 },
  notes: { padding: SPACING.lg },
});
