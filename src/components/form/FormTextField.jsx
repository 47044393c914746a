import { useController, useFormContext } from "react-hook-form";
import { TextField } from "@/components/input/TextField";

/** The order in which the keyboard's Next key walks through the form. */
const FOCUS_ORDER = [
  "name",
  "brand",
  "model",
  "serial",
  "barcode",
  "price",
  "quantity",
  "purchasePlace",
  "storageLocation",
  "notes",
];

/** `onChangeText` and `onBlur` run after the form has handled the event. */
export function FormTextField({ name, onChangeText, onBlur, ...fieldProps }) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref: registerInput, value } = field;
  const nextName = FOCUS_ORDER[FOCUS_ORDER.indexOf(name) + 1];
  const nextKeyProps = nextName && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(nextName),
  };

  return (
    <TextField
      ref={registerInput}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={() => {
        field.onBlur();
        onBlur?.();
      }}
      {...nextKeyProps}
      {...fieldProps}
    />
  );
}
