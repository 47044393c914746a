import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button/Button";
import { Footer } from "@/components/layout/Footer";
import { BAR_MAX_FONT_SCALE, Header } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { useAttachmentImport } from "@/hooks/form/useAttachmentImport";
import { useDraftPersistence } from "@/hooks/form/useDraftPersistence";
import { useItemSubmit } from "@/hooks/form/useItemSubmit";
import { showSnackbar } from "@/hooks/store/useFeedbackStore";
import { createItemFormSchema } from "@/validation/itemFormSchema";
import { AttachmentStrip } from "./AttachmentStrip";
import { IdentifierFields } from "./IdentifierFields";
import { LocationFields } from "./LocationFields";
import { ProductFields } from "./ProductFields";
import { PurchaseFields } from "./PurchaseFields";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import { WarrantyFields } from "./WarrantyFields";

// Keeps the focused field and its suggestions above the footer, which is above the keyboard.
const KEYBOARD_CLEARANCE = 150;

function showFirstError(errors) {
  showSnackbar(Object.values(errors)[0].message);
}

export function ItemForm({ draft, onSaved, onSavedInSeries, onCancel }) {
  const { decimalSeparator } = usePlatform().locale;
  const resolver = useMemo(
    () => zodResolver(createItemFormSchema(decimalSeparator)),
    [decimalSeparator],
  );
  const form = useForm({ defaultValues: draft.values, resolver });
  const draftControls = useDraftPersistence(draft, form);
  const attachmentImport = useAttachmentImport(form, draftControls);
  const submitItem = useItemSubmit(draft, draftControls.closeDraft);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const isImporting = attachmentImport.progress !== null;

  function saveForm(onSuccess) {
    form.handleSubmit((entry) => submitItem(entry, onSuccess), showFirstError)();
  }

  const barButtonProps = { size: "compact", maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

  return (
    <FormProvider {...form}>
      <UnsavedChangesGuard initialValues={draft.initialValues} {...draftControls} />
      <Screen>
        <Header
          leading={<Button label="Cancel" variant="text" onPress={onCancel} {...barButtonProps} />}
          title={draft.isNew ? "New item" : "Edit item"}
          titleVariant="titleMedium"
          titleStyle={styles.title}
        >
          <Button
            label="Save"
            disabled={isImporting}
            style={styles.saveButton}
            onPress={() => saveForm(onSaved)}
            {...barButtonProps}
          />
        </Header>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[CONTENT_COLUMN, { paddingBottom }]}
        >
          <AttachmentStrip {...attachmentImport} />
          <View style={styles.sections}>
            <ProductFields focusesName={draft.focusesName} />
            <IdentifierFields draftId={draft.id} onAddPhoto={attachmentImport.addFromUrl} />
            <PurchaseFields />
            <WarrantyFields />
            <LocationFields />
          </View>
        </KeyboardAwareScrollView>
        {draft.isNew && (
          <Footer>
            <Button
              label="Save and add another"
              variant="tonal"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              disabled={isImporting}
              onPress={() => saveForm(onSavedInSeries)}
            />
          </Footer>
        )}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: "center" },
  saveButton: { marginRight: SPACING.sm, paddingHorizontal: SPACING.lg },
  sections: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, gap: SPACING.lg },
});
