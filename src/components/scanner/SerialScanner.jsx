import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SerialText } from "@/components/item/SerialPlate";
import { SERIAL_BARCODE_TYPES } from "@/constants/scanner";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { getSerialCandidates } from "@/utils/gs1";
import { ScannerView } from "./ScannerView";

function CandidateRow({ serial, isGs1Serial, onPress }) {
  return (
    <Touchable aria-label={`Use ${serial}`} style={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <SerialText serial={serial} numberOfLines={2} />
        {isGs1Serial && <SecondaryText>Marked as the serial in its code</SecondaryText>}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** Collects every code on a label, and lets the owner pick the serial. */
export function SerialScanner({ onScanned, onEnterManually }) {
  const { haptics } = usePlatform();
  const [candidates, setCandidates] = useState([]);
  // The camera reports again before a state update is rendered.
  const seenSerialsRef = useRef(new Set());

  function addCandidate({ data }) {
    const [serial, fullText] = getSerialCandidates(data);
    if (!serial || seenSerialsRef.current.has(serial)) return;
    seenSerialsRef.current.add(serial);
    haptics.notifySuccess();
    // The panel grows upward, so prepending keeps the existing rows under the owner's thumb.
    setCandidates((current) => [{ serial, isGs1Serial: fullText !== undefined }, ...current]);
  }

  return (
    <ScannerView
      hint="Point at the serial number's code"
      barcodeTypes={SERIAL_BARCODE_TYPES}
      onCodeRead={addCandidate}
      onEnterManually={onEnterManually}
      panel={
        candidates.length > 0 && (
          <>
            <AppText variant="titleMedium" role="heading">
              Tap the serial number
            </AppText>
            {candidates.map((candidate) => (
              <CandidateRow
                key={candidate.serial}
                {...candidate}
                onPress={() => onScanned({ field: "serial", value: candidate.serial })}
              />
            ))}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
