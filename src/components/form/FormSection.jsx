import { Card } from "@/components/card/Card";
import { Section } from "@/components/card/Section";

export function FormSection({ title, children }) {
  return (
    <Section title={title}>
      <Card isPadded>{children}</Card>
    </Section>
  );
}
