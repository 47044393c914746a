import { useFormContext } from "react-hook-form";
import { useToday } from "@/contexts/TodayContext";
import { addCalendarMonths } from "@/utils/calendarDate";

/** Keeps the purchase date, the chosen warranty length and the expiry date consistent. */
export function useWarrantyLength() {
  const { getValues, setValue } = useFormContext();
  const today = useToday();

  /** With `years`, the expiry is counted from the purchase date, or from today without one. */
  function setWarranty({ years = null, expiry = null, isLifetime = false }) {
    const startDate = getValues("purchaseDate") ?? today;
    setValue("warrantyYears", years);
    setValue("hasLifetimeWarranty", isLifetime);
    setValue("warrantyExpiry", years ? addCalendarMonths(startDate, years * 12) : expiry, {
      shouldValidate: true,
    });
  }

  function setPurchaseDate(purchaseDate) {
    setValue("purchaseDate", purchaseDate);
    setWarranty({
      years: getValues("warrantyYears"),
      expiry: getValues("warrantyExpiry"),
      isLifetime: getValues("hasLifetimeWarranty"),
    });
  }

  return { setWarranty, setPurchaseDate };
}
