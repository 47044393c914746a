import { useState } from "react";
import { TextInput as NativeTextInput, StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";
import { FONTS, RADII } from "@/constants/theme";
import { FieldMessage } from "./FieldMessage";
import {
  FIELD_LABEL_OFFSET,
  FIELD_MAX_FONT_SCALE,
  LABEL_MAX_FONT_SCALE,
  useFieldHeight,
} from "./fieldMetrics";

const IDENTIFIER_PROPS = {
  autoCapitalize: "characters",
  autoCorrect: false,
  spellCheck: false,
};

function renderInput(props) {
  return <NativeTextInput {...props} maxFontSizeMultiplier={FIELD_MAX_FONT_SCALE} />;
}

/** `accessory` holds buttons at the end of the field. `isIdentifier` suits serials and codes. */
export function TextField({ label, error, warning, accessory, isIdentifier, ...inputProps }) {
  const { colors } = useTheme();
  const height = useFieldHeight();
  const [accessoryWidth, setAccessoryWidth] = useState(0);
  return (
    <View>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          error={Boolean(error)}
          autoComplete="off"
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          render={renderInput}
          outlineStyle={styles.outline}
          style={[!inputProps.multiline && { height }, { backgroundColor: colors.surface }]}
          contentStyle={[
            inputProps.multiline && styles.multiline,
            isIdentifier && styles.identifier,
            accessory && { paddingRight: accessoryWidth },
          ]}
          {...(isIdentifier && IDENTIFIER_PROPS)}
          {...inputProps}
        />
        {accessory && (
          <View
            style={styles.accessory}
            onLayout={(event) => setAccessoryWidth(event.nativeEvent.layout.width)}
          >
            {accessory}
          </View>
        )}
      </View>
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.input },
  multiline: { minHeight: 104 },
  identifier: { fontFamily: FONTS.mono },
  accessory: {
    position: "absolute",
    top: FIELD_LABEL_OFFSET,
    right: 2,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
  },
});
