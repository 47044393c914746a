import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/common/AppText";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";

/** Bars do not scroll, so their text grows less than the content's does. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** A bar with `leading`, a title, and `children` as its trailing actions. */
export function Header({ leading, title, titleVariant = "titleLarge", titleStyle, children }) {
  return (
    <View style={styles.bar}>
      {leading}
      <AppText
        variant={titleVariant}
        role={title ? "heading" : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.title, titleStyle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function TabHeader(props) {
  return <Header titleVariant="headlineLarge" titleStyle={styles.tabTitle} {...props} />;
}

export function StackHeader({ backVariant, ...props }) {
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon="arrow-left"
      label="Back"
      variant={backVariant}
      onPress={() => navigation.goBack()}
    />
  );
  return <Header leading={backButton} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  tabTitle: { paddingLeft: SPACING.md },
});
