import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { ROW_LAYOUT, SPACING } from "@/constants/theme";
import { AppText, SecondaryText } from "./AppText";
import { Icon } from "./Icon";

/** A tappable row. `leading` replaces `icon`, and a null `trailingIcon` shows none. */
export function MenuRow({
  icon,
  leading,
  label,
  description,
  value,
  valueColor = "onSurfaceVariant",
  tone,
  trailingIcon = "chevron-right",
  trailingColor,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {leading ?? (icon && <Icon name={icon} color={tone} />)}
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="labelLarge" color={tone} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <SecondaryText color={valueColor} style={styles.text}>
              {value}
            </SecondaryText>
          ) : null}
        </View>
        {description ? <SecondaryText numberOfLines={3}>{description}</SecondaryText> : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={trailingColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  content: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
