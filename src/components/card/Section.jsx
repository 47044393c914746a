import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="titleSmall" color="onSurfaceVariant" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: SPACING.xs },
});
