import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { RADII, SPACING } from "@/constants/theme";
import { FieldMessage } from "./FieldMessage";
import {
  FIELD_LABEL_OFFSET,
  FIELD_MAX_FONT_SCALE,
  LABEL_MAX_FONT_SCALE,
  useFieldHeight,
} from "./fieldMetrics";

/** Looks like a TextField and opens a picker. With `onClear`, a set value can be removed. */
export function PickerField({
  label,
  valueText,
  icon = "chevron-down",
  error,
  warning,
  onPress,
  onClear,
}) {
  const { colors } = useTheme();
  const minHeight = useFieldHeight();
  const isClearable = Boolean(valueText && onClear);
  const labelColor = error ? "error" : "onSurfaceVariant";
  return (
    <View>
      <View
        style={[styles.outline, { minHeight, borderColor: error ? colors.error : colors.outline }]}
      >
        <Touchable
          aria-label={valueText ? `${label}, ${valueText}` : label}
          style={styles.target}
          onPress={onPress}
        >
          <AppText
            color={valueText ? "onSurface" : labelColor}
            maxFontSizeMultiplier={FIELD_MAX_FONT_SCALE}
            style={styles.value}
          >
            {valueText || label}
          </AppText>
          {!isClearable && (
            <View style={styles.icon}>
              <Icon name={icon} size={20} />
            </View>
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            variant="muted"
            onPress={onClear}
          />
        )}
        {valueText ? (
          <AppText
            aria-hidden
            variant="labelSmall"
            color={labelColor}
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            style={[styles.label, { backgroundColor: colors.surface }]}
          >
            {label}
          </AppText>
        ) : null}
      </View>
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: FIELD_LABEL_OFFSET,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  target: { flex: 1, flexDirection: "row", alignItems: "center", alignSelf: "stretch" },
  value: { flex: 1, paddingLeft: SPACING.lg - 1, paddingVertical: SPACING.md },
  icon: { paddingRight: SPACING.md },
  label: {
    position: "absolute",
    top: -9,
    left: SPACING.md - 1,
    paddingHorizontal: SPACING.xs,
    pointerEvents: "none",
  },
});
