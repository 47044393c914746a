import { Button } from "@/components/button/Button";
import { getErrorMessage } from "@/errors/getErrorMessage";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }) {
  const { title, detail } = getErrorMessage(error);
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={title} message={detail}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
