import { StyleSheet } from "react-native";
import { AttachmentImage } from "@/components/attachment/AttachmentImage";
import { CopyButton } from "@/components/button/CopyButton";
import { Touchable } from "@/components/button/Touchable";
import { RowCard } from "@/components/card/Card";
import { DetailRow } from "@/components/card/DetailRow";
import { Section } from "@/components/card/Section";
import { IdentifierRow } from "@/components/detail/IdentifiersSection";
import { SpelledSerial } from "@/components/detail/SpelledSerial";
import { ItemLoader } from "@/components/item/ItemLoader";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RADII } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { getImageAttachments } from "@/utils/attachments";

function ReadOut({ item, navigation }) {
  const { formatDate } = useFormatters();
  const { id: itemId, serial, model, purchaseDate } = item;
  const label = getImageAttachments(item.attachments).find(({ kind }) => kind === "label");

  return (
    <Screen>
      <StackHeader title={item.name}>
        <CopyButton label="Serial number" value={serial} />
      </StackHeader>
      <ScrollContent>
        <Section title="Serial number">
          <SpelledSerial serial={serial ?? ""} />
        </Section>
        {(model || purchaseDate) && (
          <RowCard>
            {model && <IdentifierRow icon="pound" label="Model" value={model} />}
            {purchaseDate && (
              <DetailRow
                icon="calendar-outline"
                label="Purchase date"
                value={formatDate(purchaseDate)}
              />
            )}
          </RowCard>
        )}
        {label && (
          <Section title="Label">
            <Touchable
              aria-label="View label photo"
              onPress={() => navigation.navigate("ImageViewer", { itemId, attachmentId: label.id })}
            >
              <AttachmentImage filePath={label.filePath} isLarge style={styles.photo} />
            </Touchable>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ReadOutScreen({ route, navigation }) {
  return (
    <ItemLoader itemId={route.params.itemId}>
      {(item) => <ReadOut item={item} navigation={navigation} />}
    </ItemLoader>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADII.card },
});
