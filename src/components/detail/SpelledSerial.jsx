import { StyleSheet, View } from "react-native";
import { Card } from "@/components/card/Card";
import { SecondaryText } from "@/components/common/AppText";
import { SerialText } from "@/components/item/SerialPlate";
import { SPACING } from "@/constants/theme";
import { spellSerial } from "@/utils/spelling";

function CharacterGroup({ entries }) {
  const spokenText = entries.map(({ character, word }) => word || character).join(", ");
  return (
    <Card>
      <View accessible role="group" aria-label={spokenText} style={styles.group}>
        {entries.map(({ character, word }, index) => (
          <View key={index} style={styles.cell}>
            <SerialText serial={character} maxFontSizeMultiplier={1.5} style={styles.character} />
            <SecondaryText maxFontSizeMultiplier={1.2} style={styles.word}>
              {word}
            </SecondaryText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function SpelledSerial({ serial }) {
  return (
    <View style={styles.groups}>
      {spellSerial(serial).map((entries, index) => (
        <CharacterGroup key={index} entries={entries} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.sm },
  group: { flexDirection: "row", paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  cell: { width: "25%", alignItems: "center" },
  character: { fontSize: 44, lineHeight: 54 },
  word: { textAlign: "center" },
});
