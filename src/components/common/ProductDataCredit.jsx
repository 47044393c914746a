import { StyleSheet } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { PRODUCT_DATA_CREDIT, PRODUCT_DATA_TERMS_URL } from "@/constants/attribution";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { SecondaryText } from "./AppText";

export function ProductDataCredit() {
  const { linking } = usePlatform();
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => linking.openUrl(PRODUCT_DATA_TERMS_URL)}
    >
      <SecondaryText variant="labelSmall" style={styles.text}>
        {PRODUCT_DATA_CREDIT}
      </SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  text: { textDecorationLine: "underline" },
});
